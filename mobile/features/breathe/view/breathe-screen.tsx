import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Emblem } from '@/components/molecules/emblem';
import { PassageBlock } from '@/components/molecules/passage-block';
import { Body, Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';
import { BreathCircle } from '../components/breath-circle';
import { SESSION_MINUTES } from '../model/rhythm';
import { useBreathe } from '../view-model/use-breathe';

export function BreatheScreen({ passageId }: { passageId: string }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const breathe = useBreathe(passageId);
  const { stage, passage, secondsLeft } = breathe;
  return (
    <Screen title={t('breathe.title')} onBack={breathe.back}>
      <Body className="justify-evenly gap-6">
        <View className="gap-4">
          <BreathCircle {...breathe.circle} size={Math.min(220, height * 0.24)}>
            {secondsLeft !== null && (
              <Text className="text-2xl font-light" maxFontSizeMultiplier={1.5}>
                {secondsLeft}
              </Text>
            )}
            {secondsLeft === null && passage && <Emblem guideId={passage.guideId} />}
          </BreathCircle>
          <View>
            <Text aria-live="polite" className="text-center text-xl font-semibold">
              {breathe.cue}
            </Text>
            <Text look="note" className="text-center">
              {breathe.detail}
            </Text>
          </View>
        </View>
        {passage && <PassageBlock passage={passage} />}
      </Body>
      {/* As tall in every stage, so that the circle stays where it is. */}
      <View className="min-h-32 justify-end gap-2 px-5 pb-4 pt-2">
        {stage === 'ready' && (
          <ChoiceRow
            label={t('breathe.length')}
            options={SESSION_MINUTES}
            nameOf={(count) => t('breathe.minutes', { count })}
            value={breathe.minutes}
            onChange={breathe.setMinutes}
          />
        )}
        {stage === 'finished' ? (
          <>
            <Button look="outline" label={t('breathe.saveNote')} onPress={breathe.saveNote} />
            <Button label={t('breathe.done')} onPress={breathe.back} />
          </>
        ) : stage === 'running' ? (
          <Button look="outline" label={t('breathe.pause')} onPress={breathe.pause} />
        ) : (
          <Button
            label={t(stage === 'ready' ? 'breathe.begin' : 'breathe.resume')}
            onPress={breathe.run}
          />
        )}
      </View>
    </Screen>
  );
}
