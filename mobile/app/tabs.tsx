import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/molecules/tab-bar';
import { JournalScreen } from '@/features/journal/view/journal-screen';
import { PlazaScreen } from '@/features/plaza/view/plaza-screen';
import { ProfileScreen } from '@/features/profile/view/profile-screen';
import { ReminderOffer } from '@/features/reminder/components/reminder-offer';
import { useReminder } from '@/features/reminder/view-model/use-reminder';
import { ReminderSettings } from '@/features/reminder/view/reminder-settings';
import { TodayScreen } from '@/features/today/view/today-screen';
import { goToTab } from '@/shared/navigation/navigator';
import { TABS, type Tab } from '@/shared/navigation/routes';

const { Navigator, Screen } = createBottomTabNavigator<Record<Tab, undefined>>();

function TodayTab(): ReactElement {
  const { offering, answerOffer } = useReminder();
  const offer = offering && <ReminderOffer onAnswer={answerOffer} />;
  return <TodayScreen focused={useIsFocused()} offer={offer} />;
}

function PlazaTab(): ReactElement {
  return <PlazaScreen focused={useIsFocused()} />;
}

function ProfileTab(): ReactElement {
  return <ProfileScreen reminder={<ReminderSettings />} />;
}

export function Tabs(): ReactElement {
  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <TabBar current={TABS[state.index]} onSelect={goToTab} />}
    >
      <Screen name="Today" component={TodayTab} />
      <Screen name="Journal" component={JournalScreen} />
      <Screen name="Plaza" component={PlazaTab} />
      <Screen name="Profile" component={ProfileTab} />
    </Navigator>
  );
}
