import type { ExpoConfig } from 'expo/config';

const identifier = 'app.ticketinventory';
const brand = '#047857';
const cameraPermission = 'The camera scans ticket barcodes and photographs airbills.';

const config: ExpoConfig = {
  name: 'Ticket Inventory',
  slug: 'ticket-inventory',
  scheme: 'ticket-inventory',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: identifier,
    infoPlist: { NSLocalNetworkUsageDescription: 'The app connects to your server when it runs on this network.' },
  },
  android: {
    package: identifier,
    // Cached orders hold buyers' details, which must not leave the phone in a cloud backup.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: brand,
    },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: brand },
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    'expo-router',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: brand }],
    ['expo-notifications', { icon: './assets/mark.png', color: brand }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'You can attach a photo of an airbill to its order.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
