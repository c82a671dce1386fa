const GROUND = '#0E1528';
const MARK = './assets/mark.png';
const APP_ID = process.env.APP_ID ?? 'com.example.basketballranking';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

export default {
  name: 'Basketball Ranking',
  slug: 'basketball-ranking',
  scheme: 'basketballranking',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, adaptiveIcon: { foregroundImage: MARK, backgroundColor: GROUND } },
  web: { output: 'single', themeColor: GROUND, favicon: './assets/favicon.png' },
  extra: { hasAndroidMapsKey: Boolean(mapsKey) },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    'expo-localization',
    'expo-status-bar',
    'expo-video',
    ['expo-splash-screen', { image: MARK, imageWidth: 280, backgroundColor: GROUND }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Your rough position finds players and rankings near you.' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Pick a profile photo or a highlight to post.',
        cameraPermission: 'Record a highlight to post.',
        microphonePermission: 'Record the sound of a highlight.',
      },
    ],
  ],
};
