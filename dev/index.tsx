import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { Services } from '@/context/ServicesContext';
import { createHttpContentApi } from '@/lib/api/httpContentApi';
import { Root } from '@/Root';
import { createFakeApi } from './fakeApi';
import { FakeVideoPlayer } from './FakeVideoPlayer';

declare global {
  /** Set by end-to-end tests before the bundle runs, so that one export serves any test server. */
  var testApiUrl: string | undefined;
}

const apiUrl = globalThis.testApiUrl ?? process.env.EXPO_PUBLIC_API_URL;

const services: Services = {
  contentApi: apiUrl ? createHttpContentApi(apiUrl) : createFakeApi(),
  storage: AsyncStorage,
  VideoPlayer: FakeVideoPlayer,
};

registerRootComponent(() => <Root services={services} />);
