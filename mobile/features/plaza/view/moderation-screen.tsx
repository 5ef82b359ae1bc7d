import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Awaiting } from '@/components/molecules/awaiting';
import { Blank } from '@/components/molecules/blank';
import { Body, Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { goBack } from '@/shared/navigation/navigator';
import { useModeration } from '../view-model/use-moderation';

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const { messages, loading, deciding, decide } = useModeration();
  return (
    <Screen title={t('moderation.title')} onBack={goBack}>
      <Body className="gap-0 p-0">
        {!messages && <Awaiting loading={loading} />}
        {messages?.length === 0 && (
          <Blank title={t('moderation.blank')} body={t('moderation.blankBody')} />
        )}
        {messages?.map(({ id, text, status, reportCount, reasons }) => (
          <View key={id} testID="reported" className="gap-2 border-b border-border px-5 py-4">
            <Text>{text}</Text>
            <Text look="note">
              {[
                t('moderation.reports', { count: reportCount }),
                ...reasons.map((reason) => t(`plaza.reasons.${reason}`)),
                ...(status === 'hidden' ? [t('moderation.hidden')] : []),
              ].join(' · ')}
            </Text>
            <View className="flex-row flex-wrap gap-2">
              {(['hide', 'dismiss'] as const).map((verdict) => (
                <Button
                  key={verdict}
                  look={verdict === 'hide' ? 'danger' : 'outline'}
                  label={t(`moderation.${verdict}`)}
                  disabled={deciding}
                  onPress={() => decide({ id, verdict })}
                  className="grow"
                />
              ))}
            </View>
          </View>
        ))}
      </Body>
    </Screen>
  );
}
