import { LANGUAGE_DETAILS } from '@daily-wisdom/core/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';
import { MOODS } from '@/components/molecules/mood-picker';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/lib/palette';
import { formatDate, noonOf } from '@/shared/i18n/dates';
import { useLanguage } from '@/shared/i18n/i18n';
import { mean, type MoodDay } from '../model/mood-days';

const STEP = 20;
const HEIGHT = STEP * MOODS.length;

const heightOf = (mood: number): number => HEIGHT - (mood - 0.5) * STEP;

function Plot({ days }: { days: MoodDay[] }): ReactElement {
  const color = usePalette();
  const points = days.flatMap(({ mood }, day) =>
    mood === null ? [] : { x: `${((day + 0.5) / days.length) * 100}%`, y: heightOf(mood) },
  );
  return (
    <Svg width="100%" height={HEIGHT}>
      {MOODS.map(({ mood }) => {
        const y = heightOf(mood);
        return <Line key={mood} x1="0" x2="100%" y1={y} y2={y} stroke={color('border')} />;
      })}
      {points.map(({ x, y }, at) => {
        const from = points[at - 1] ?? { x, y };
        const ends = { x1: from.x, y1: from.y, x2: x, y2: y };
        return <Line key={x} {...ends} stroke={color('primary')} strokeWidth={1.5} />;
      })}
      {points.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3} fill={color('link')} />
      ))}
    </Svg>
  );
}

/** Each day's mood as a point. The line below says the same in words. */
export function MoodChart({ days }: { days: MoodDay[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const moods = days.flatMap(({ mood }) => mood ?? []);
  const average = mean(moods)?.toLocaleString(LANGUAGE_DETAILS[language].tag, {
    maximumFractionDigits: 1,
  });
  const ends = days.filter((_, day) => day === 0 || day === days.length - 1);
  return (
    <View testID="mood-chart" className="gap-2 rounded-card border border-border bg-card p-4">
      <Text look="label" role="heading">
        {t('journal.chart')}
      </Text>
      {average && (
        <View aria-hidden className="flex-row gap-2">
          <View className="flex-col-reverse justify-around" style={{ height: HEIGHT }}>
            {MOODS.map(({ mood, glyph }) => (
              <Icon key={mood} glyph={glyph} size={14} />
            ))}
          </View>
          <View className="flex-1">
            <Plot days={days} />
            <View className="flex-row justify-between">
              {ends.map(({ dateKey }) => (
                <Text key={dateKey} look="fine">
                  {formatDate(noonOf(dateKey), 'day', language)}
                </Text>
              ))}
            </View>
          </View>
        </View>
      )}
      <Text look="fine">
        {average
          ? t('journal.chartSummary', { days: moods.length, average })
          : t('journal.chartBlank')}
      </Text>
    </View>
  );
}
