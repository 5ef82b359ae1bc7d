import { GUIDE_IDS, GUIDES, type GuideId } from '@daily-wisdom/core/guides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '@/shared/i18n/i18n';
import { Choice } from '../ui/choice';
import { Text } from '../ui/text';
import { Emblem } from './emblem';

interface GuidePickerProps {
  value: GuideId;
  onChange: (guideId: GuideId) => void;
}

export function GuidePicker({ value, onChange }: GuidePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View role="radiogroup" aria-label={t('profile.guide')} className="gap-2">
      {GUIDE_IDS.map((guideId) => {
        const guide = GUIDES[guideId];
        const chosen = guideId === value;
        return (
          <Choice
            key={guideId}
            chosen={chosen}
            onChoose={() => onChange(guideId)}
            className="flex-row items-center gap-4 px-4 py-3"
          >
            <Emblem guideId={guideId} size={40} />
            <View className="flex-1">
              <Text className="font-semibold">{guide.nameByLocale[language]}</Text>
              <Text look="note" className={chosen ? 'text-foreground' : undefined}>
                {guide.traditionByLocale[language]} · {guide.workByLocale[language]}
              </Text>
              {chosen && <Text className="mt-1 text-sm">{guide.introByLocale[language]}</Text>}
            </View>
          </Choice>
        );
      })}
    </View>
  );
}
