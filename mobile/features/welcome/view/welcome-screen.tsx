import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GuidePicker } from '@/components/molecules/guide-picker';
import { LanguagePicker } from '@/components/molecules/language-picker';
import { Body } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useWelcome } from '../view-model/use-welcome';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { language, guide, begin } = useWelcome();
  return (
    <View role="main" className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
      <Body className="gap-6 pt-8">
        <View className="gap-2">
          <Text look="label" className="text-link">
            {t('appName')}
          </Text>
          <Text look="display">{t('welcome.title')}</Text>
          <Text look="soft">{t('welcome.body')}</Text>
        </View>
        <LanguagePicker {...language} />
        <View className="gap-3">
          <Text look="title">{t('welcome.guide')}</Text>
          <GuidePicker {...guide} />
          <Text look="fine">{t('welcome.change')}</Text>
        </View>
      </Body>
      <View className="border-t border-border px-5 py-3">
        <Button label={t('welcome.begin')} onPress={begin} />
      </View>
    </View>
  );
}
