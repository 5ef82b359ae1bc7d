import { GUIDES } from '@daily-wisdom/core/guides';
import type { Language } from '@daily-wisdom/core/languages';
import { passageText, type Passage } from '@daily-wisdom/core/passages';
import { referenceText } from '@daily-wisdom/core/reference';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { classes } from '@/lib/classes';
import { useLanguage } from '@/shared/i18n/i18n';
import { PASSAGE_FONTS } from '@/shared/passages/fonts';
import { Text } from '../ui/text';

/** The share of the screen that a featured passage may cover before it steps down a size. */
const MOST_COVER = 0.26;
const SMALLEST = 22;

/** The largest size from 28 down at which the passage leaves the page mostly empty. */
function featuredSize(text: string, leading: number, screenArea: number): number {
  // In ems: Han, kana and Hangul are square, marks take no room, and other letters about half.
  const squares = text.match(/[\u3000-\ud7af\uff00-\uffef]/g)?.length ?? 0;
  const width = squares + (text.replace(/\p{Mn}/gu, '').length - squares) / 2;
  const fitting = Math.sqrt((screenArea * MOST_COVER) / (width * leading));
  return Math.max(SMALLEST, Math.min(28, Math.floor(fitting)));
}

/** Android breaks Korean between any two syllables; a word joiner keeps each word whole. */
function breakable(text: string, language: Language): string {
  if (language !== 'ko' || Platform.OS !== 'android') return text;
  return text.replace(/(\S)(?=\S)/g, '$1\u2060');
}

/** A phone scales points by the person's text size; a browser scales only rems. */
function scalable(points: number): number {
  return Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;
}

interface PassageBlockProps {
  passage: Passage;
  /** As large as the screen allows, for when the passage is all there is. */
  featured?: boolean;
}

/** A passage in the serif of its script, with its guide and reference small below it. */
export function PassageBlock({ passage, featured = false }: PassageBlockProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width, height } = useWindowDimensions();
  const shown = passageText(passage, language);
  const { family, leading } = PASSAGE_FONTS[language];
  const area = Math.min(width, 520) * height;
  const size = featured ? featuredSize(shown.text, leading, area) : SMALLEST;
  return (
    <View className={classes('items-center', featured ? 'gap-6' : 'gap-4')}>
      <Text
        testID="passage"
        textBreakStrategy="balanced"
        className="w-full text-center web:text-balance"
        style={{
          fontFamily: family,
          fontSize: scalable(size),
          lineHeight: scalable(size * leading),
        }}
      >
        {breakable(shown.text, shown.language)}
      </Text>
      <View className="w-full">
        <Text look="label" className="text-center">
          {GUIDES[passage.guideId].nameByLocale[language]}
        </Text>
        <Text look="note" className="text-center">
          {referenceText(passage.guideId, passage.sourceRef, language)}
        </Text>
        {shown.language !== language && (
          <Text look="fine" className="text-center">
            {t('common.inEnglish')}
          </Text>
        )}
      </View>
    </View>
  );
}
