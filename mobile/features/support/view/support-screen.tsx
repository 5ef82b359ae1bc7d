import { HELP_REGIONS } from '@daily-wisdom/core/helplines';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Body, Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSupport } from '../view-model/use-support';

export function SupportScreen({ heard }: { heard: boolean }): ReactElement {
  const { t } = useTranslation();
  const support = useSupport(heard);
  const { region, crisis, emergency } = support;
  const first = crisis[0] ?? emergency[0];
  const lines = [
    {
      title: t('support.crisisLine'),
      numbers: crisis,
      note: region === 'JP' && t('support.tohoku'),
    },
    { title: t('support.emergency'), numbers: emergency, note: !crisis[0] && t('support.noLine') },
  ].filter(({ numbers }) => numbers.length > 0);

  return (
    <Screen title={t('support.title')} onBack={support.back}>
      <Body>
        <Text look="reading">{support.message}</Text>
        <View className="gap-4 rounded-card border border-border bg-card p-4">
          {lines.map(({ title, numbers, note }) => (
            <View key={title} className="gap-2">
              <Text look="label">{title}</Text>
              {numbers.map((number) => (
                <Button
                  key={number}
                  look={number === first ? 'filled' : 'outline'}
                  glyph={Phone}
                  label={t('support.call', { number })}
                  onPress={() => support.call(number)}
                />
              ))}
              {note && <Text look="note">{note}</Text>}
            </View>
          ))}
          {!first && <Text className="font-semibold">{t('support.elsewhere')}</Text>}
          <Button
            look="quiet"
            glyph={Globe}
            label={`${t('support.region')}: ${t(`support.regions.${region}`)}`}
            onPress={() => support.setChoosingRegion(true)}
            className="-my-1"
          />
        </View>
        <Text>{support.nextStep}</Text>
        {heard && (
          <View className="grow justify-end">
            <Button look="quiet" label={t('support.backToText')} onPress={support.back} />
          </View>
        )}
      </Body>
      <Sheet
        open={support.choosingRegion}
        onClose={() => support.setChoosingRegion(false)}
        title={t('support.region')}
      >
        <ChoiceRow
          label={t('support.region')}
          options={HELP_REGIONS}
          nameOf={(option) => t(`support.regions.${option}`)}
          value={region}
          onChange={support.chooseRegion}
        />
      </Sheet>
    </Screen>
  );
}
