import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Body, Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';
import { CARD_SIZES } from '@/database/card/types';
import { BackgroundPicker } from '../components/background-picker';
import { CardPreview } from '../components/card-preview';
import { CardPrint } from '../components/card-print';
import { useShareCard } from '../view-model/use-share-card';

export function ShareCardScreen({ passageId }: { passageId: string }): ReactElement {
  const { t } = useTranslation();
  const card = useShareCard(passageId);
  const { layout, background } = card;
  return (
    <Screen title={t('card.title')} onBack={card.back}>
      {layout && <CardPrint {...card.print} layout={layout} background={background} />}
      <Body className="pb-2">
        {layout ? (
          <CardPreview layout={layout} background={background} />
        ) : (
          <View className="grow" />
        )}
        <View className="gap-2">
          <BackgroundPicker value={background} onChange={card.setBackground} />
          <ChoiceRow
            label={t('card.size')}
            options={CARD_SIZES}
            nameOf={(size) => t(`card.sizes.${size}`)}
            value={card.size}
            onChange={card.setSize}
          />
        </View>
      </Body>
      <View className="gap-2 px-5 pb-4 pt-2">
        {card.failed && (
          <Text look="problem" className="text-center">
            {t('card.failed')}
          </Text>
        )}
        <Button
          glyph={Share}
          label={t('card.share')}
          aria-busy={card.sharing}
          className={card.sharing ? 'bg-primary-pressed' : undefined}
          onPress={card.share}
        />
      </View>
    </Screen>
  );
}
