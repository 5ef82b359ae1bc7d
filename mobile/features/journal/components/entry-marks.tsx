import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOODS } from '@/components/molecules/mood-picker';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** An entry's mood, as its weather and its name. */
export function MoodMark({ mood }: { mood: number | null }): ReactElement | null {
  const { t } = useTranslation();
  const known = MOODS.find((option) => option.mood === mood);
  if (!known) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon glyph={known.glyph} tone="link" size={18} />
      <Text look="note" className="shrink">
        {t(`mood.${known.mood}`)}
      </Text>
    </View>
  );
}

export function TagList({ tags }: { tags: string[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {[...new Set(tags)].map((tag) => (
        <View key={tag} className="max-w-full rounded-full border border-border px-2.5 py-0.5">
          <Text look="fine">{tag}</Text>
        </View>
      ))}
    </View>
  );
}
