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

// Prebuild fails with these plugins unless Firebase's configuration files are given.
const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, googleServicesFile: iosFirebaseFile },
  android: { ...config.android, googleServicesFile: androidFirebaseFile },
  plugins: [
    ...config.plugins,
    ...permissionPlugins,
    ...(androidFirebaseFile || iosFirebaseFile ? firebasePlugins : []),
  ],
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
});
