import Bookmark from 'lucide-react-native/icons/bookmark';
import Feather from 'lucide-react-native/icons/feather';
import Share from 'lucide-react-native/icons/share';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Blank } from '@/components/molecules/blank';
import { Body, Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { FeaturedPassage } from '../components/featured-passage';
import { HaloedEmblem } from '../components/haloed-emblem';
import { QuietAction } from '../components/quiet-action';
import { WeekMarks } from '../components/week-marks';
import { useToday, type Word } from '../view-model/use-today';

function WordActions({ word }: { word: Word }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-evenly">
      <QuietAction
        glyph={Bookmark}
        label={t(word.kept ? 'today.saved' : 'today.save')}
        lit={word.kept}
        onPress={word.save}
      />
      <QuietAction glyph={Wind} label={t('today.breathe')} onPress={word.breathe} />
      <QuietAction glyph={Share} label={t('today.share')} onPress={word.share} />
    </View>
  );
}

interface TodayScreenProps {
  focused: boolean;
  /** The one-time offer of a reminder. */
  offer?: ReactNode;
}

export function TodayScreen({ focused, offer }: TodayScreenProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday(focused);
  const { word, guestDaysLeft } = today;
  const extraHeight =
    (offer ? 96 : 0) + (today.practised ? 56 : 0) + (guestDaysLeft === null ? 0 : 30);

  if (today.walled) {
    return (
      <Screen title={today.date}>
        <Body>
          <View className="grow justify-center">
            <HaloedEmblem guideId={today.guideId} />
            <View>
              <Blank
                title={t('today.wallTitle')}
                body={t('today.wallBody')}
                action={{ label: t('common.signIn'), onPress: today.signIn }}
              />
            </View>
          </View>
          <Button look="quiet" label={t('support.open')} onPress={today.getHelp} />
        </Body>
      </Screen>
    );
  }

  return (
    <Screen title={today.date} actions={<WeekMarks week={today.week} />}>
      {word && (
        <Body className="gap-3 pb-4">
          <FeaturedPassage passage={word.passage} extraHeight={extraHeight} />
          {offer}
          {today.practised && (
            <View className="flex-row flex-wrap items-center justify-center">
              <Text look="note" className="shrink text-center">
                {t('today.enough')}
              </Text>
              {today.readAnswer && (
                <Button look="quiet" label={t('today.readAnswer')} onPress={today.readAnswer} />
              )}
            </View>
          )}
          <WordActions word={word} />
          <Button glyph={Feather} label={t('today.write')} onPress={today.write} />
          {guestDaysLeft !== null && (
            <Text look="fine" className="text-center">
              {guestDaysLeft === 0
                ? t('today.lastGuestDay')
                : t('today.guestDays', { count: guestDaysLeft })}
            </Text>
          )}
        </Body>
      )}
    </Screen>
  );
}
