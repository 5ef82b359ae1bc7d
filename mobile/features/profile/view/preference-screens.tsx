import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidePicker } from '@/components/molecules/guide-picker';
import { LanguagePicker } from '@/components/molecules/language-picker';
import { Body, Screen } from '@/components/molecules/screen';
import { usePreferenceScreen } from '../view-model/use-preference-screen';

export function GuidesScreen(): ReactElement {
  const { t } = useTranslation();
  const { guide, back } = usePreferenceScreen();
  return (
    <Screen title={t('profile.guide')} onBack={back}>
      <Body>
        <GuidePicker {...guide} />
      </Body>
    </Screen>
  );
}

export function LanguagesScreen(): ReactElement {
  const { t } = useTranslation();
  const { language, back } = usePreferenceScreen();
  return (
    <Screen title={t('profile.language')} onBack={back}>
      <Body>
        <LanguagePicker {...language} />
      </Body>
    </Screen>
  );
}
