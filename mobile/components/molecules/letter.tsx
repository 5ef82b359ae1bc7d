import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { GUIDES } from '@daily-wisdom/core/guides';
import type { Passage } from '@daily-wisdom/core/passages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '@/shared/i18n/i18n';
import { Text } from '../ui/text';
import { Emblem } from './emblem';
import { PassageBlock } from './passage-block';

export function OwnWords({ text }: { text: string }): ReactElement {
  return (
    <View className="max-w-[88%] self-end rounded-composer rounded-br-sm bg-primary/20 px-4 py-3">
      <Text selectable>{text}</Text>
    </View>
  );
}

interface LetterProps {
  answer: NonNullable<Entry['answer']>;
  passage: Passage;
}

/** An answer as a short letter: what was asked, the reflection, the passage and the practice. */
export function Letter({ answer, passage }: LetterProps): ReactElement {
  const { t } = useTranslation();
  const guide = GUIDES[passage.guideId].nameByLocale[useLanguage()];
  return (
    <View className="gap-6">
      <OwnWords text={answer.input} />
      <View className="gap-3">
        <View className="flex-row items-center gap-2">
          <Emblem guideId={passage.guideId} size={28} />
          <Text look="label" role="heading" className="flex-1 text-link">
            {t('answer.inSpirit', { guide })}
          </Text>
        </View>
        {answer.sample && (
          <Text className="rounded-card bg-muted px-4 py-3 text-sm">{t('answer.sample')}</Text>
        )}
        <Text look="reading" testID="reflection" selectable>
          {answer.reflection}
        </Text>
      </View>
      <View className="rounded-card border border-border bg-card px-5 py-7">
        <PassageBlock passage={passage} />
      </View>
      <View className="gap-2">
        <Text look="label" role="heading" className="text-link">
          {t('answer.practice')}
        </Text>
        <Text look="reading" testID="practice" selectable>
          {answer.practice}
        </Text>
      </View>
      <Text look="fine" className="border-t border-border pt-4">
        {t('answer.disclaimer')}
      </Text>
    </View>
  );
}
