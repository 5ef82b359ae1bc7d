import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '@/features/about/view/about-screen';
import { BreatheScreen } from '@/features/breathe/view/breathe-screen';
import { EntryScreen } from '@/features/journal/view/entry-screen';
import { NoteEditorScreen } from '@/features/journal/view/note-editor-screen';
import { PaywallScreen } from '@/features/paywall/view/paywall-screen';
import { ModerationScreen } from '@/features/plaza/view/moderation-screen';
import { GuidesScreen, LanguagesScreen } from '@/features/profile/view/preference-screens';
import { AnswerScreen } from '@/features/sage/view/answer-screen';
import { WriteScreen } from '@/features/sage/view/write-screen';
import { ShareCardScreen } from '@/features/share-card/view/share-card-screen';
import { SignInScreen } from '@/features/sign-in/view/sign-in-screen';
import { SupportScreen } from '@/features/support/view/support-screen';
import type { Routes } from '@/shared/navigation/routes';
import { Tabs } from './tabs';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

export function Stack(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'fade';
  return (
    <Navigator screenOptions={{ headerShown: false, animation, animationDuration: 200 }}>
      <Screen name="Tabs" component={Tabs} />
      <Screen name="Write" component={WriteScreen} />
      <Screen name="Answer">{({ route }) => <AnswerScreen {...route.params} />}</Screen>
      <Screen name="Support">{({ route }) => <SupportScreen {...route.params} />}</Screen>
      <Screen name="Breathe">{({ route }) => <BreatheScreen {...route.params} />}</Screen>
      <Screen name="ShareCard">{({ route }) => <ShareCardScreen {...route.params} />}</Screen>
      <Screen name="Entry">{({ route }) => <EntryScreen {...route.params} />}</Screen>
      <Screen name="NoteEditor">{({ route }) => <NoteEditorScreen {...route.params} />}</Screen>
      <Screen name="SignIn" component={SignInScreen} />
      <Screen name="Paywall" component={PaywallScreen} />
      <Screen name="Guides" component={GuidesScreen} />
      <Screen name="Languages" component={LanguagesScreen} />
      <Screen name="About" component={AboutScreen} />
      <Screen name="Moderation" component={ModerationScreen} />
    </Navigator>
  );
}
