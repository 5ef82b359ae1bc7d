import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice } from '../ui/choice';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Moods are weather: something that passes, and no face to compare one's own with. */
export const MOODS = [
  { mood: 1, glyph: CloudRainWind },
  { mood: 2, glyph: CloudDrizzle },
  { mood: 3, glyph: Cloud },
  { mood: 4, glyph: CloudSun },
  { mood: 5, glyph: Sun },
] as const;

interface MoodPickerProps {
  value: number | null;
  onChange: (mood: number | null) => void;
}

/** Tapping the chosen mood again clears it. */
export function MoodPicker({ value, onChange }: MoodPickerProps): ReactElement {
  const { t } = useTranslation();
  const current = MOODS.find(({ mood }) => mood === value);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text look="note" className="shrink">
          {t('mood.optional')}
        </Text>
        {current && <Text look="label">{t(`mood.${current.mood}`)}</Text>}
      </View>
      <View role="radiogroup" aria-label={t('mood.label')} className="flex-row gap-2">
        {MOODS.map(({ mood, glyph }) => (
          <Choice
            key={mood}
            label={t('mood.named', { mood, name: t(`mood.${mood}`) })}
            chosen={mood === value}
            onChoose={() => onChange(mood === value ? null : mood)}
            className="h-12 flex-1 items-center px-0"
          >
            <Icon glyph={glyph} size={22} tone={mood === value ? 'link' : 'soft'} />
          </Choice>
        ))}
      </View>
    </View>
  );
}
