import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/molecules/row';
import { Body, Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useProfile } from '../view-model/use-profile';
import { LeavingRows } from './leaving-rows';

const GROUP = 'border-t border-border bg-card';

export function ProfileScreen({ reminder }: { reminder: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { user, open } = profile;
  return (
    <Screen title={t('tabs.Profile')}>
      <Body className="px-0">
        {user ? (
          <View className="px-5">
            <Text look="note">{t('profile.account')}</Text>
            <Text className="font-semibold">{user.email ?? t('profile.noEmail')}</Text>
          </View>
        ) : (
          <View className="px-5">
            <Text className="font-semibold">{t('profile.guest')}</Text>
            <Text look="note">{t('profile.guestBody')}</Text>
            <Button label={t('common.signIn')} onPress={profile.signIn} className="mt-3" />
          </View>
        )}
        <View className={GROUP}>
          <Row title={t('profile.guide')} detail={profile.guide} onPress={() => open('Guides')} />
          <Row
            title={t('profile.language')}
            detail={profile.language}
            onPress={() => open('Languages')}
          />
          {reminder}
        </View>
        <View className={GROUP}>
          <Row title={t('support.open')} onPress={profile.getHelp} />
          <Row title={t('about.title')} onPress={() => open('About')} />
          {user?.role === 'moderator' && (
            <Row title={t('moderation.title')} onPress={() => open('Moderation')} />
          )}
        </View>
        {user && (
          <View className={GROUP}>
            <Row title={t('profile.subscription')} detail={profile.subscription}>
              {profile.manage && (
                <Button
                  look="quiet"
                  role="link"
                  label={t('profile.manage')}
                  onPress={profile.manage}
                />
              )}
            </Row>
            {!profile.premium && (
              <Row title={t('profile.getPremium')} onPress={() => open('Paywall')} />
            )}
            <LeavingRows />
          </View>
        )}
      </Body>
    </Screen>
  );
}
