import { GUIDE_IDS, GUIDES } from '@daily-wisdom/core/guides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Emblem } from '@/components/molecules/emblem';
import { Body, Screen } from '@/components/molecules/screen';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/shared/i18n/i18n';
import { goBack } from '@/shared/navigation/navigator';

const SECTIONS = [
  ['about.passagesTitle', 'about.passages'],
  ['about.reflectionsTitle', 'about.reflections'],
  ['about.privacyTitle', 'about.privacy'],
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Screen title={t('about.title')} onBack={goBack}>
      <Body>
        {SECTIONS.map(([title, body]) => (
          <View key={title} className="gap-1">
            <Text look="title">{t(title)}</Text>
            <Text>{t(body)}</Text>
          </View>
        ))}
        <Text look="title">{t('about.editionsTitle')}</Text>
        {GUIDE_IDS.map((guideId) => (
          <View key={guideId} className="flex-row gap-3">
            <Emblem guideId={guideId} size={32} />
            <View className="flex-1">
              <Text look="label">{GUIDES[guideId].workByLocale[language]}</Text>
              <Text look="note">{t(`about.editions.${guideId}`)}</Text>
            </View>
          </View>
        ))}
        <Text look="fine">{t('about.fonts')}</Text>
      </Body>
    </Screen>
  );
}
