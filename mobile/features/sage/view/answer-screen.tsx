import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/molecules/banner';
import { Letter, OwnWords } from '@/components/molecules/letter';
import { Body, Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { FadeIn } from '@/components/ui/fade-in';
import { Text } from '@/components/ui/text';
import { BreathingMark } from '../components/breathing-mark';
import { useAnswer, type Answered } from '../view-model/use-answer';

function Reply({ view }: { view: Answered }): ReactElement {
  const { t } = useTranslation();
  return (
    <FadeIn>
      <Letter answer={view.answer} passage={view.passage} />
      <View className="mt-5 gap-2">
        <Button
          glyph={view.kept ? Check : Bookmark}
          label={t(view.kept ? 'answer.saved' : 'answer.save')}
          disabled={view.kept}
          onPress={view.save}
        />
        <Button look="outline" glyph={Wind} label={t('answer.breathe')} onPress={view.breathe} />
        <Button look="outline" glyph={Share} label={t('answer.share')} onPress={view.share} />
      </View>
    </FadeIn>
  );
}

export function AnswerScreen({ asking }: { asking: boolean }): ReactElement {
  const { t } = useTranslation();
  const view = useAnswer(asking);
  return (
    <Screen title={t('answer.title')} onBack={view.back}>
      {!view.online && <Banner glyph={WifiOff} text={t('answer.offline')} />}
      <Body>
        {view.stage === 'answered' && <Reply view={view} />}
        {'input' in view && <OwnWords text={view.input} />}
        {view.stage === 'waiting' && (
          <View className="grow items-center justify-center gap-6 px-4 pb-16">
            <BreathingMark guideId={view.guideId} />
            <Text
              look="soft"
              role="status"
              aria-live="polite"
              className="text-center web:text-balance"
            >
              {t('answer.waiting')}
            </Text>
          </View>
        )}
        {view.stage === 'failed' && (
          <View className="gap-1 rounded-card border border-border bg-card p-5">
            <Text role="alert" aria-live="polite" className="font-semibold">
              {view.message}
            </Text>
            <Text look="note">{t('answer.wordsKept')}</Text>
            <Button label={t('common.retry')} onPress={view.retry} className="mt-3" />
          </View>
        )}
      </Body>
    </Screen>
  );
}
