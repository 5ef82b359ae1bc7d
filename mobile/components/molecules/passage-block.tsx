import { GUIDES } from '@daily-wisdom/core/guides';
import type { Language } from '@daily-wisdom/core/languages';
import { passageText, type Passage } from '@daily-wisdom/core/passages';
import { referenceText } from '@daily-wisdom/core/reference';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useLanguage } from '@/shared/i18n/i18n';
import { PASSAGE_FONTS } from '@/shared/passages/fonts';
import { Text } from '../ui/text';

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
  size?: number;
}

/** A passage in the serif of its script, with its guide and reference small below it. */
export function PassageBlock({ passage, size = 22 }: PassageBlockProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const shown = passageText(passage, language);
  const { family, leading } = PASSAGE_FONTS[language];
  return (
    <View className="items-center gap-5">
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
