import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidePicker } from '@/components/molecules/guide-picker';
import { LanguagePicker } from '@/components/molecules/language-picker';
import { Body, Screen } from '@/components/molecules/screen';
import { usePreferences } from '@/shared/account/use-preferences';
import { goBack } from '@/shared/navigation/navigator';

export function GuidesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.guide')} onBack={goBack}>
      <Body>
        <GuidePicker {...usePreferences().guide} />
      </Body>
    </Screen>
  );
}

export function LanguagesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.language')} onBack={goBack}>
      <Body>
        <LanguagePicker {...usePreferences().language} />
      </Body>
    </Screen>
  );
}
