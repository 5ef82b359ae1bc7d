import { passageText, type Passage } from '@daily-wisdom/core/passages';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HaloedEmblem } from './haloed-emblem';
import { PassageBlock } from '@/components/molecules/passage-block';
import { useLanguage } from '@/shared/i18n/i18n';
import { PASSAGE_FONTS } from '@/shared/passages/fonts';
import { fitPassage } from '../model/fit';

/** What Today always has above and below the passage: header, source, actions and tab bar. */
const FURNITURE_HEIGHT = 376;
const MARGINS = 48;
const WIDEST_PAGE = 520;

interface FeaturedPassageProps {
  passage: Passage;
  /** The height of today's extra lines, such as the guest's days. */
  extraHeight: number;
}

export function FeaturedPassage({ passage, extraHeight }: FeaturedPassageProps): ReactElement {
  const language = useLanguage();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { size, emblem } = fitPassage(
    passageText(passage, language).text,
    PASSAGE_FONTS[language].leading,
    {
      width: Math.min(width, WIDEST_PAGE) - MARGINS,
      height: height - top - bottom - FURNITURE_HEIGHT - extraHeight,
    },
  );
  return (
    <View className="grow justify-center gap-7 px-1">
      {emblem && <HaloedEmblem guideId={passage.guideId} />}
      <PassageBlock passage={passage} size={size} />
    </View>
  );
}
