// A scheme that builds the app gives it its own identity and keys through these variables.
const {
  APP_ID = 'org.example.beneficiary',
  // Public, so that the app's own code knows whether it was built with a map.
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: androidMapsKey,
  EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: iosMapsKey,
} = process.env;

module.exports = {
  name: 'Beneficiary',
  slug: 'beneficiary',
  version: require('./package.json').version,
  scheme: 'beneficiary',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { pt: './i18n/permissions.pt.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    privacyManifests: require('./plugins/privacyManifest'),
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Without it, "Save Image" in the share sheet ends the app.
      NSPhotoLibraryAddUsageDescription: 'A document is saved to your photos only when you ask for it.',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#7c3aed' },
    // A backup would copy health data off the phone.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: up to Android 9, the picker will not open the camera without it.
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // Built with the iOS 27 SDK, an app without scenes does not start. From Expo SDK 58 on they are the default.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withoutIosBackup',
    '@react-native-community/datetimepicker',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'pt'] }],
    // From Android 12 on, `allowBackup` does not stop a transfer to a new phone. These rules leave our data out of it.
    ['expo-secure-store', { configureAndroidBackup: true }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Face ID unlocks your saved refunds when you are offline.' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera photographs your invoices for a refund request.',
        photosPermission: 'Photos that you choose are attached to your refund request.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location finds the providers nearest to you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links the motion API, so Apple refuses an upload without this text.
        motionUsagePermission: 'This app does not use your motion or fitness activity.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey }],
  ],
};
