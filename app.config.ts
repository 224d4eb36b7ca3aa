import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

const APPLICATION_ID = 'app.lockstep.mobile';

const config: ExpoConfig = {
  name: 'Lockstep',
  slug: 'lockstep',
  scheme: 'lockstep',
  version: packageJson.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a debug build reach Metro; a release refuses any non-HTTPS API URL.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#121212' },
      },
    ],
    './plugins/withAsyncStorageSize',
    './plugins/withoutDeviceTransfer',
  ],
  experiments: { reactCompiler: true },
};

export default config;
