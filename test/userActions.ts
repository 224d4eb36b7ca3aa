import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, RefreshControl } from 'react-native';

/** Launch chains four asynchronous renders: stored data, sync, navigation and the lesson body. */
const SETTLE_PASS_COUNT = 5;

/** Advances the fake clock by `durationMs`, then runs the work that is due without a delay. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let passIndex = 0; passIndex < SETTLE_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function pressTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function typeText(fieldLabel: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await advanceTime();
}

export async function moveSlider(label: string, value: number): Promise<void> {
  fireEvent(screen.getByLabelText(label).findByType(Slider), 'valueChange', value);
  await advanceTime();
}

/** Pulls Home down, even while another screen covers it. */
export async function pullToRefresh(): Promise<void> {
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
}

/** Android delivers its back action to the open modal. */
export async function pressBackInSheet(): Promise<void> {
  const openModal = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible);
  act(() => openModal?.props.onRequestClose());
  await advanceTime();
}

export function reportLayout(testId: string, layout: { width?: number; height: number }): void {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
}

/** The titles of the lesson rows on screen, in order. */
export function getListedTitles(): string[] {
  const suffixPattern = /, (Easy|Medium|Hard)(, complete)?$/;
  return screen
    .queryAllByLabelText(suffixPattern)
    .map(row => String(row.props.accessibilityLabel).replace(suffixPattern, ''));
}
