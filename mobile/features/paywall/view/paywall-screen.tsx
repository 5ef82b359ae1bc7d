import { ANSWERS_PER_DAY, ANSWERS_PER_MONTH } from '@daily-wisdom/core/limits';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Awaiting } from '@/components/molecules/awaiting';
import { Body, Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePaywall } from '../view-model/use-paywall';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const paywall = usePaywall();
  const { plans, busy } = paywall;
  const points = [
    t('paywall.limits', { day: ANSWERS_PER_DAY, month: ANSWERS_PER_MONTH }),
    t('paywall.journal'),
    t('paywall.free'),
  ];
  return (
    <Screen title={t('common.premium')} onBack={paywall.back}>
      <Body>
        <Text look="display" className="pt-2">
          {t('paywall.heading')}
        </Text>
        <View className="gap-3">
          {points.map((point) => (
            <View key={point} className="flex-row items-center gap-3">
              <Icon glyph={Check} tone="link" size={18} />
              <Text className="flex-1">{point}</Text>
            </View>
          ))}
        </View>
        {plans ? (
          <View role="radiogroup" aria-label={t('paywall.choose')} className="grow gap-2">
            {plans.map(({ id, price, months }) => (
              <Choice
                key={id}
                chosen={id === paywall.chosen}
                onChoose={() => paywall.choose(id)}
                className="p-4"
              >
                <Text className="font-semibold">{t(`paywall.plans.${id}`)}</Text>
                <Text className="text-sm">{t('paywall.price', { price, count: months })}</Text>
              </Choice>
            ))}
          </View>
        ) : (
          <Awaiting loading={paywall.loading} />
        )}
        <View className="gap-1">
          {paywall.message && (
            <Text role="alert" className="pb-2 text-center text-sm">
              {paywall.message}
            </Text>
          )}
          <Button
            label={t('paywall.buy')}
            disabled={busy || !paywall.chosen}
            onPress={paywall.buy}
          />
          <Button
            look="quiet"
            label={t('paywall.restore')}
            disabled={busy}
            onPress={paywall.restore}
          />
          <Text look="fine" className="text-center">
            {t(paywall.demo ? 'paywall.demo' : 'paywall.terms')}
          </Text>
          <View className="flex-row flex-wrap justify-center">
            {paywall.links.map((link) => (
              <Button key={link.label} look="quiet" role="link" {...link} />
            ))}
          </View>
        </View>
      </Body>
    </Screen>
  );
}
