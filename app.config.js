const { version } = require('./package.json');

const identifier = 'app.fanlijing';

/** What the template and the libraries would ask for. The app needs none of it. */
const unwanted = [
  'ACCESS_NETWORK_STATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];
// A debug build fetches its code from Metro.
if (process.env.APP_VARIANT !== 'development') unwanted.push('INTERNET');

module.exports = {
  name: '反例镜',
  slug: 'fanlijing',
  scheme: 'fanlijing',
  version,
  icon: './assets/icons/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'zh_CN', RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: identifier,
    allowBackup: false,
    blockedPermissions: unwanted.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: '#14213F',
    },
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 140,
        backgroundColor: '#F5F3EE',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#0E121C' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};
