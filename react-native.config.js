// Firebase's native code is linked only into a build that has its configuration file.
const firebaseLinking = {
  platforms: {
    ...(!process.env.GOOGLE_SERVICES_PLIST && { ios: null }),
    ...(!process.env.GOOGLE_SERVICES_JSON && { android: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
  },
};
