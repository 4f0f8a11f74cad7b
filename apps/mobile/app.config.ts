import type { ExpoConfig } from 'expo/config';
import { readBuildSettings } from './config/buildSettings';
import { version } from './package.json';

const appId = process.env.APP_ID ?? 'com.example.smartmeter';

const config: ExpoConfig = {
  name: 'Smart Meter',
  slug: 'smart-meter',
  version,
  // Sign-in returns to this scheme; see phoneRedirectUri.
  scheme: appId.toLowerCase().replaceAll('_', '-'),
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: '#1A1A1C',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/badge.png' },
  plugins: [
    [
      'expo-build-properties',
      {
        // The development build's network inspector can leave a request that gets a 401 hanging.
        ios: { enableSceneSupport: true, networkInspector: false },
        android: { usesCleartextTraffic: false },
      },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Bluetooth is used to find your meter and give it your Wi-Fi network.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/badge.png',
        imageWidth: 120,
        backgroundColor: '#F9F9F9',
        dark: { backgroundColor: '#0F1012' },
      },
    ],
    // Plugins edit in reverse order, so this one stands before the one that it corrects.
    './config/withoutRemotePush',
    ['expo-notifications', { icon: './assets/notification.png', color: '#1E7A35' }],
    ['expo-secure-store', { faceIDPermission: false }],
    './config/withIosSourceMap',
    'expo-background-task',
    'expo-font',
    // The texts are English, and a mirrored layout would put a chart's labels under the wrong bars.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
  experiments: { reactCompiler: true, baseUrl: '/app' },
  extra: readBuildSettings(process.env),
};

export default config;
