import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const BRAND = '#047857';
const APP_ID = 'au.equestrian.app';

const config: ExpoConfig = {
  name: 'Equestrian',
  slug: 'equestrian',
  version: '0.1.0',
  scheme: 'app',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
  },
  web: { output: 'single', lang: 'en-AU' },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-background-task',
    [
      'expo-camera',
      { cameraPermission: 'Scan marks from a judge’s tablet.', microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      { photosPermission: 'Choose pictures for your club’s website.', microphonePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', { android: { packagingOptions: { pickFirst: ['**/libc++_shared.so'] } } }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 120, backgroundColor: '#F3F7F4', dark: { backgroundColor: '#0B1118' } },
    ],
  ],
};

// Android gives AsyncStorage 6 MB in all, which a season of judging sheets would fill.
export default withGradleProperties(config, (android) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(android.modResults, 'AsyncStorage_db_size_in_MB', '200');
  return android;
});
