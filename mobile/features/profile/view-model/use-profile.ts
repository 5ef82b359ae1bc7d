import type { Account } from '@daily-wisdom/core/contracts/account';
import { GUIDES } from '@daily-wisdom/core/guides';
import { LANGUAGE_DETAILS } from '@daily-wisdom/core/languages';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAccount, usePremium } from '@/shared/account/session';
import { usePreferences } from '@/shared/account/use-preferences';
import { formatDate } from '@/shared/i18n/dates';
import { useLanguage } from '@/shared/i18n/i18n';
import { goTo } from '@/shared/navigation/navigator';
import { askToSignIn } from '@/shared/navigation/with-account';

const STORE_PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

interface Profile {
  user: Account['user'] | undefined;
  guide: string;
  language: string;
  subscription: string;
  /** Null for someone who has never subscribed. */
  manage: (() => void) | null;
  premium: boolean;
  open(screen: 'Guides' | 'Languages' | 'Paywall' | 'About' | 'Moderation'): void;
  getHelp(): void;
  signIn(): void;
}

export function useProfile(): Profile {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useAccount();
  const premium = usePremium();
  const { guide } = usePreferences();
  const { plan = 'none', status, expiresAt, store } = account?.entitlement ?? {};

  const subscription = (): string => {
    if (plan === 'none') return t('profile.free');
    if (!premium) return t('profile.expired');
    if (!expiresAt) return t(`paywall.plans.${plan}`);
    const date = formatDate(new Date(expiresAt), 'date', language);
    if (status === 'grace') return t('profile.grace', { date });
    return t('profile.active', { plan: t(`paywall.plans.${plan}`), date });
  };
  const storePage = STORE_PAGES[store ?? (Platform.OS === 'android' ? 'google' : 'apple')];

  return {
    user: account?.user,
    guide: GUIDES[guide.value].nameByLocale[language],
    language: LANGUAGE_DETAILS[language].name,
    subscription: subscription(),
    manage: plan === 'none' ? null : () => void openURL(storePage),
    premium,
    open: (screen) => goTo(screen),
    getHelp: () => goTo('Support', { heard: false }),
    signIn: askToSignIn,
  };
}
