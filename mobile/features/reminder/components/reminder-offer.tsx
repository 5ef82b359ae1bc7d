import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

/** Shown on Today until it is answered, once. The system is asked only after a yes. */
export function ReminderOffer({ onAnswer }: { onAnswer: (yes: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="rounded-card border border-border bg-card px-3 pb-1 pt-3">
      <Text className="text-center text-sm">{t('reminder.offer')}</Text>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <Button look="quiet" label={t('reminder.no')} onPress={() => onAnswer(false)} />
        <Button look="quiet" label={t('reminder.yes')} onPress={() => onAnswer(true)} />
      </View>
    </View>
  );
}
