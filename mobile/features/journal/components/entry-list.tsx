import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Journal } from '../view-model/use-journal';
import { EntryRow } from './entry-row';
import { Locked } from './locked';
import { MoodChart } from './mood-chart';
import { SearchBox } from './search-box';

const keyOf = (entry: Entry): string => entry.id;
const rowOf = ({ item }: { item: Entry }): ReactElement => <EntryRow entry={item} />;

/** Pages are parsed anew for each listing, so a row is drawn again only for a new version. */
const sameVersion = (a: Entry, b: Entry): boolean => a.id === b.id && a.updatedAt === b.updatedAt;

export function EntryList({ journal }: { journal: Journal }): ReactElement {
  const { t } = useTranslation();
  const { search, moods } = journal;
  const header = (
    <View className="gap-3 border-b border-border px-5 py-4">
      {search ? (
        <SearchBox {...search} />
      ) : (
        <Locked text={t('journal.locked')} onPress={journal.unlock} />
      )}
      {moods && <MoodChart days={moods} />}
    </View>
  );
  const noMatch = (
    <Text look="soft" role="status" className="px-5 py-10 text-center">
      {t('journal.noMatch')}
    </Text>
  );
  return (
    <LegendList
      testID="journal-list"
      data={journal.entries}
      keyExtractor={keyOf}
      renderItem={rowOf}
      itemsAreEqual={sameVersion}
      recycleItems
      estimatedItemSize={110}
      onEndReached={journal.showMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={noMatch}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{ flex: 1 }}
    />
  );
}
