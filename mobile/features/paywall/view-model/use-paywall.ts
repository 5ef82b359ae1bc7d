import type { PlanId } from '@daily-wisdom/core/contracts/billing';
import { useMutation, useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loading } from '@/components/molecules/awaiting';
import { useServices } from '@/context/services';
import { usePremium } from '@/shared/account/session';
import { serviceQuery } from '@/shared/api/service';
import type { Plan } from '@/shared/billing/billing';
import { failureText } from '@/shared/i18n/failure-text';
import { goBack, isShowing } from '@/shared/navigation/navigator';
import { notify } from '@/shared/notice';

/** The publisher's own pages, which both stores ask a paywall to link to. */
const LEGAL_PAGES = [
  { key: 'paywall.termsLink', url: process.env.EXPO_PUBLIC_TERMS_URL },
  { key: 'paywall.privacyLink', url: process.env.EXPO_PUBLIC_PRIVACY_URL },
] as const;

interface Paywall {
  plans: Plan[] | undefined;
  loading: Loading;
  chosen: PlanId | undefined;
  demo: boolean;
  busy: boolean;
  message: string | null;
  links: { label: string; onPress(): void }[];
  choose(planId: PlanId): void;
  buy(): void;
  restore(): void;
  back(): void;
}

export function usePaywall(): Paywall {
  const { t } = useTranslation();
  const { api, billing } = useServices();
  const premium = usePremium();
  const plans = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const [picked, choose] = useState<PlanId>();
  const chosen = picked ?? plans.data?.[0]?.id;

  const attempt = useMutation({
    mutationFn: async (planId: PlanId | null) => {
      if (planId) return (await billing.buy(planId)) === 'pending' ? t('paywall.pending') : null;
      return (await billing.restore()) ? null : t('paywall.nothingToRestore');
    },
  });

  // Only the server's word closes the Paywall, whether it follows Buy, Restore or a late approval.
  useEffect(() => {
    if (!premium || !isShowing('Paywall')) return;
    notify(t('paywall.welcome'));
    goBack();
  }, [premium, t]);

  return {
    plans: plans.data,
    loading: plans,
    chosen,
    demo: useQuery(serviceQuery(api)).data?.demo ?? false,
    busy: attempt.isPending,
    message: attempt.error ? failureText(attempt.error) : (attempt.data ?? null),
    links: LEGAL_PAGES.flatMap(({ key, url }) =>
      url ? [{ label: t(key), onPress: () => void openURL(url) }] : [],
    ),
    choose,
    buy: () => chosen && attempt.mutate(chosen),
    restore: () => attempt.mutate(null),
    back: goBack,
  };
}
