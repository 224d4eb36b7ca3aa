import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAppState } from '@test/device';
import { createLesson } from '@test/factories';
import { setNetworkState } from '@test/fakeNetwork';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressButton } from '@test/userActions';
import { EmbeddedPlayer } from './components/EmbeddedPlayer';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript, postMessage() {} }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: jest.requireActual('../../../app.config').default },
}));

const lessons = [
  createLesson({ videoId: 'abc123', relatedIds: ['heap-sort'] }),
  createLesson({ id: 'heap-sort', title: 'Heap sort' }),
];

function queryWebView() {
  return screen.queryByTestId('web-view', { includeHiddenElements: true });
}

function postPlayerMessage(eventType, data) {
  fireEvent(queryWebView(), 'message', {
    nativeEvent: { data: JSON.stringify({ eventType, data }) },
  });
}

let app;
beforeEach(async () => {
  app = await renderApp('/lesson/bubble-sort', { lessons, VideoPlayer: EmbeddedPlayer });
});

it('shows a thumbnail and no player until the card is pressed', () => {
  expect(screen.getByTestId('video-thumbnail').props.source).toEqual([
    { uri: 'https://i.ytimg.com/vi/abc123/hqdefault.jpg' },
  ]);
  expect(queryWebView()).toBeNull();
});

it('still plays after the thumbnail fails to load', async () => {
  fireEvent(screen.getByTestId('video-thumbnail'), 'error', { nativeEvent: { error: '404' } });
  await pressButton('Watch explanation');
  expect(queryWebView()).not.toBeNull();
});

it('is enabled on foregrounding when the network returned without an event', async () => {
  await app.setOnline(false);
  await setAppState('background');
  setNetworkState(true);

  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Watch explanation' })).toBeOnTheScreen();
});

describe('after the card is pressed', () => {
  beforeEach(() => pressButton('Watch explanation'));

  it('loads a local page that identifies the app and keeps no cookies', () => {
    expect(queryWebView().props).toMatchObject({
      source: {
        html: expect.stringContaining("videoId: 'abc123'"),
        baseUrl: 'https://app.lockstep.mobile',
      },
      incognito: true,
      thirdPartyCookiesEnabled: false,
    });
  });

  it('shows a spinner until the player is ready', () => {
    expect(screen.getByLabelText('Loading video')).toBeOnTheScreen();
    postPlayerMessage('playerReady');
    expect(screen.queryByLabelText('Loading video')).toBeNull();
  });

  it('starts playback by seeking when the player is ready', () => {
    mockInjectJavaScript.mockClear();
    postPlayerMessage('playerReady');
    expect(mockInjectJavaScript).toHaveBeenCalledWith(expect.stringContaining('seekTo(0, true)'));
  });

  it('keeps a ready player beyond the loading timeout', async () => {
    postPlayerMessage('playerReady');
    await advanceTime(60_000);
    expect(queryWebView()).not.toBeNull();
  });

  it.each([
    ['the video was removed', () => postPlayerMessage('playerError', 100)],
    ['the error code is unmapped', () => postPlayerMessage('playerError', 153)],
    ['the player never becomes ready', () => advanceTime(15_000)],
    ['the page fails to load', () => act(() => queryWebView().props.onError())],
    ['the Android renderer dies', () => act(() => queryWebView().props.onRenderProcessGone())],
    ['the iOS renderer dies', () => act(() => queryWebView().props.onContentProcessDidTerminate())],
  ])('says that the video is unavailable when %s', async (_, causeFailure) => {
    await causeFailure();
    expect(screen.getByText('Video unavailable.')).toBeOnTheScreen();
  });

  it('mounts the player again on Retry', async () => {
    postPlayerMessage('playerError', 5);
    await pressButton('Retry video');
    expect(queryWebView()).not.toBeNull();
  });

  it.each([
    ['the app moves to the background', () => setAppState('background')],
    ['another lesson opens', () => pressButton('Heap sort, Easy')],
    ['the network drops', () => app.setOnline(false)],
  ])('unmounts the player when %s', async (_, leavePlayer) => {
    await leavePlayer();
    expect(queryWebView()).toBeNull();
  });
});
