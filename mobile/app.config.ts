import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'app.dailywisdom';
const LOCALES = ['en', 'ko', 'ja', 'zh-Hans', 'es', 'pt-BR', 'hi', 'th', 'vi'];
// The background and lavender tokens. Native resources take hex, and are fixed at build time.
const PAPER = '#fafafa';
const NIGHT = '#121216';
const LAVENDER = '#8488f0';

/** What the template and our libraries ask for, down to their Gradle dependencies, and we never use. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  // Secrets behind a fingerprint
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Push messages, and where an install came from
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Counts on the app's icon, launcher by launcher
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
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
    blockedPermissions: UNUSED_PERMISSIONS,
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
};

// expo-notifications always adds the push entitlement, which local reminders do not need.
// This is registered before the plugins above, and so runs after them.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
