import { HELPLINES, helpRegionOf, type HelpRegion } from '@daily-wisdom/core/helplines';
import { SUPPORT_TEXT } from '@daily-wisdom/core/support';
import { useValue } from '@legendapp/state/react';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { device$ } from '@/database/device/state';
import { useLanguage } from '@/shared/i18n/i18n';
import { goBack } from '@/shared/navigation/navigator';
import { notify } from '@/shared/notice';

interface Support {
  message: string;
  nextStep: string;
  region: HelpRegion;
  crisis: readonly string[];
  emergency: readonly string[];
  choosingRegion: boolean;
  setChoosingRegion(open: boolean): void;
  chooseRegion(region: HelpRegion): void;
  call(number: string): void;
  back(): void;
}

export function useSupport(heard: boolean): Support {
  const { t } = useTranslation();
  const language = useLanguage();
  const [choosingRegion, setChoosingRegion] = useState(false);
  const region = useValue(device$.helpRegion) ?? helpRegionOf(getLocales()[0].regionCode);
  return {
    message: heard ? SUPPORT_TEXT.message[language] : t('support.intro'),
    nextStep: SUPPORT_TEXT.nextStep[language],
    region,
    ...(region === 'other' ? { crisis: [], emergency: [] } : HELPLINES[region]),
    choosingRegion,
    setChoosingRegion,
    chooseRegion: (chosen) => {
      device$.helpRegion.set(chosen);
      setChoosingRegion(false);
    },
    call: (number) => {
      openURL(`tel:${number.replace(/\D/g, '')}`).catch(() =>
        notify(t('support.cannotCall', { number })),
      );
    },
    back: goBack,
  };
}
