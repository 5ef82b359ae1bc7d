import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.dailywisdom';
const LOCALES = ['en', 'ko', 'ja', 'zh-Hans', 'es', 'pt-BR', 'hi', 'th', 'vi'];
// The background and lavender tokens. Native resources take hex, and are fixed at build time.
const PAPER = '#fafafa';
const NIGHT = '#121216';
const LAVENDER = '#8488f0';

export default {
  name: 'Daily Wisdom',
  slug: 'daily-wisdom',
  scheme: 'dailywisdom',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // A backup would carry the encrypted journal without its key; the account restores it instead.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark-adaptive.png',
      monochromeImage: './assets/mark-adaptive.png',
      backgroundColor: LAVENDER,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-localization', { supportedLocales: LOCALES }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/mark-notification.png', color: LAVENDER }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark-splash.png',
        imageWidth: 120,
        backgroundColor: PAPER,
        dark: { backgroundColor: NIGHT },
      },
    ],
  ],
} satisfies ExpoConfig;
