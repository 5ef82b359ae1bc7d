import type { Entry } from '@daily-wisdom/core/contracts/journal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useEntryRow } from '../view-model/use-entry-row';
import { MoodMark, TagList } from './entry-marks';

export function EntryRow({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { date, words, afterword, quote, reference, refused, open } = useEntryRow(entry);
  return (
    <Pressable
      role="button"
      testID="journal-entry"
      onPress={open}
      className="gap-1 border-b border-border bg-card px-5 py-4 active:bg-muted"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text look="note" className="shrink">
          <Text look="label">{t(`journal.kinds.${entry.kind}`)}</Text> · {date}
        </Text>
        <MoodMark mood={entry.mood} />
      </View>
      {quote && (
        <Text look="reading" numberOfLines={3} style={{ fontFamily: quote.fontFamily }}>
          {quote.text}
        </Text>
      )}
      {words !== '' && <Text numberOfLines={quote ? 2 : 3}>{words}</Text>}
      {afterword !== '' && (
        <Text look="soft" numberOfLines={2}>
          {afterword}
        </Text>
      )}
      {reference && <Text look="fine">{reference}</Text>}
      <TagList tags={entry.tags} />
      {refused && <Text look="problem">{t('journal.refused')}</Text>}
    </Pressable>
  );
}
