const { withPlugins } = require('expo/config-plugins');
const defaultTexts = require('./assets/native-texts/vi.json').ios;

const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST;
const buildProfile = process.env.EAS_BUILD_PROFILE;

if (buildProfile && buildProfile !== 'development' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error(`EXPO_PUBLIC_API_URL is required for the ${buildProfile} profile`);
}

const permissionPlugins = [
  [
    'expo-camera',
    {
      cameraPermission: defaultTexts.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  [
    'expo-image-picker',
    { photosPermission: defaultTexts.NSPhotoLibraryUsageDescription, microphonePermission: false },
  ],
];

const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

/** Firebase's plugins always change both platforms, and fail prebuild on one that has no `googleServicesFile`. */
function withFirebaseWhereConfigured(config) {
  const unconfiguredPlatforms = ['ios', 'android'].filter((platform) => !config[platform].googleServicesFile);
  const unchangedMods = Object.fromEntries(
    unconfiguredPlatforms.map((platform) => [platform, { ...config.mods?.[platform] }]),
  );
  const firebaseConfig = withPlugins(config, firebasePlugins);
  return { ...firebaseConfig, mods: { ...firebaseConfig.mods, ...unchangedMods } };
}

module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, googleServicesFile: iosFirebaseFile },
  android: { ...config.android, googleServicesFile: androidFirebaseFile },
  plugins: [
    ...config.plugins,
    ...permissionPlugins,
    ...(androidFirebaseFile || iosFirebaseFile ? [withFirebaseWhereConfigured] : []),
  ],
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
});
