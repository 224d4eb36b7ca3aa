import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { Services } from '@/context/ServicesContext';
import { EmbeddedPlayer } from '@/features/video/components/EmbeddedPlayer';
import { resolveApiUrl } from '@/lib/api/apiUrl';
import { createHttpContentApi } from '@/lib/api/httpContentApi';
import { Root } from '@/Root';

const apiUrl = resolveApiUrl({
  configuredUrl: process.env.EXPO_PUBLIC_API_URL,
  developmentHostUri: Constants.expoConfig?.hostUri,
  isDevelopment: __DEV__,
});

const services: Services = {
  contentApi: createHttpContentApi(apiUrl),
  storage: AsyncStorage,
  VideoPlayer: EmbeddedPlayer,
};

registerRootComponent(() => <Root services={services} />);
