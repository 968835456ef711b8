import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const { APP_ID = 'org.fooddelivery.app', EXPO_PROJECT_ID, GOOGLE_SERVICES_FILE } = process.env;

const server = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
// Both systems verify an app's links only over https.
const linkHost = server?.protocol === 'https:' ? server.hostname : undefined;

// Such a build would end as it opens, or have every request refused as insecure.
if (process.env.EAS_BUILD && !linkHost) {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https:// address of your server.');
}

const brandColor = '#D3361A';

const interFaces = ['400Regular', '600SemiBold', '800ExtraBold'].map((face) => ({
  path: `@expo-google-fonts/inter/${face}/Inter_${face}.ttf`,
  weight: parseInt(face),
}));

const config: ExpoConfig = {
  name: 'Food Delivery',
  slug: 'food-delivery',
  version: '0.1.0',
  scheme: 'fooddelivery',
  icon: './assets/icons/icon.png',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  locales: { fil: './src/i18n/locales/fil/permission-prompts.json' },
  extra: EXPO_PROJECT_ID ? { eas: { projectId: EXPO_PROJECT_ID } } : {},
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryUsageDescription:
        'Choose photos of your restaurant, its dishes and its payment QR codes.',
      // The App Store refuses an upload without this, since the photo picker links the camera.
      NSCameraUsageDescription: 'The app does not use the camera. Its photo picker includes one.',
      // Without this, the share sheet's Save Image ends the app.
      NSPhotoLibraryAddUsageDescription: 'Save a restaurant’s QR code, to pay it from your wallet.',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: brandColor,
    },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/r/', '/app/join/'].map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    // Location fixes reach the app as persisted jobs, which Android refuses without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      // The keychain library brings these, for a prompt that the app never shows.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-font',
      {
        ios: { fonts: interFaces.map((face) => face.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: interFaces }] },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sets the delivery pin. For riders, it shows the customer where their order is during a delivery.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The App Store refuses an upload without this, since the library links Core Motion.
        motionUsagePermission:
          'The app does not read your motion. Its location library includes the feature.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification-icon.png',
        color: brandColor,
        sounds: ['./assets/sounds/new_order.wav'],
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fil'] }],
    [
      'expo-splash-screen',
      { image: './assets/icons/adaptive-icon.png', imageWidth: 240, backgroundColor: brandColor },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@maplibre/maplibre-react-native',
  ],
};

// expo-task-manager adds background fetch, which the app never uses and App Review would ask about.
export default withInfoPlist(config, (infoPlist) => {
  infoPlist.modResults.UIBackgroundModes = ['location'];
  return infoPlist;
});
