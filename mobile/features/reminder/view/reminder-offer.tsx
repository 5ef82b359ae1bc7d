import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useReminder } from '../view-model/use-reminder';

/** Shown on Today until it is answered, once. The system is asked only after a yes. */
export function ReminderOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { offering, answerOffer } = useReminder();
  if (!offering) return null;
  return (
    <View className="rounded-card border border-border bg-card px-3 pb-1 pt-3">
      <Text className="text-center text-sm">{t('reminder.offer')}</Text>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <Button look="quiet" label={t('reminder.no')} onPress={() => answerOffer(false)} />
        <Button look="quiet" label={t('reminder.yes')} onPress={() => answerOffer(true)} />
      </View>
    </View>
  );
}
