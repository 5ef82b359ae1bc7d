import { WORRY_LENGTH } from '@daily-wisdom/core/limits';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Composer } from '@/components/molecules/composer';
import { Emblem } from '@/components/molecules/emblem';
import { FormBody } from '@/components/molecules/form-body';
import { MoodPicker } from '@/components/molecules/mood-picker';
import { Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useWrite } from '../view-model/use-write';

export function WriteScreen(): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  return (
    <Screen title={t('write.title')} onBack={write.back}>
      <FormBody>
        <View className="flex-row items-center gap-3 pt-1">
          <Emblem guideId={write.guideId} size={44} />
          <View className="flex-1">
            <Text look="heading">{t('write.prompt')}</Text>
            <Text look="note">{write.quotaLine}</Text>
          </View>
        </View>
        <MoodPicker value={write.mood} onChange={write.setMood} />
        <View className="gap-1">
          <Composer
            label={t('write.prompt')}
            placeholder={t('write.placeholder')}
            value={write.text}
            onChangeText={write.setText}
            max={WORRY_LENGTH.max}
            problem={write.problem}
            className="min-h-40"
          >
            <View className="shrink grow flex-row flex-wrap items-center justify-end gap-1">
              {write.keepAsNote && (
                <Button look="quiet" label={t('write.keepAsNote')} onPress={write.keepAsNote} />
              )}
              <Button
                label={t('write.submit')}
                onPress={write.submit}
                disabled={write.sending}
                className="px-5"
              />
            </View>
          </Composer>
          {write.removeQuote && (
            <Button
              look="quiet"
              glyph={X}
              label={t('write.removeQuote')}
              onPress={write.removeQuote}
              className="self-start"
            />
          )}
        </View>
        <Text look="fine" className="-mt-2 text-center">
          {t('write.private')}
        </Text>
        <View className="grow justify-end">
          {write.readLastAnswer && (
            <Button look="quiet" label={t('write.lastAnswer')} onPress={write.readLastAnswer} />
          )}
          <Button look="quiet" glyph={LifeBuoy} label={t('support.open')} onPress={write.getHelp} />
        </View>
      </FormBody>
    </Screen>
  );
}
