import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/lib/classes';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

interface ScreenProps {
  title: string;
  /** Set on every screen but the tabs, whose tab bar also keeps clear of the home bar. */
  onBack?: () => void;
  /** Shown at the right of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A header over a body, inside the safe area. */
export function Screen({ title, onBack, actions, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingBottom: onBack ? bottom : 0 }}
    >
      <View
        className={classes(
          'min-h-14 flex-row items-center gap-1 border-b border-border py-1 pr-2',
          onBack ? 'pl-2' : 'pl-5',
        )}
      >
        {onBack && <IconButton glyph={ChevronLeft} label={t('common.back')} onPress={onBack} />}
        {/* The header never scrolls away, so its title grows less than the body does. */}
        <Text
          look="title"
          maxFontSizeMultiplier={1.35}
          className="flex-1 web:text-[min(1.125rem,24px)] web:leading-normal"
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** A body that fills the screen, and scrolls when it has more than fits. */
export function Body(props: { className?: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      contentContainerClassName={classes('grow gap-5 p-5', props.className)}
      keyboardShouldPersistTaps="handled"
      // A browser's keyboard can scroll only what it can focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      alwaysBounceVertical={false}
    >
      {props.children}
    </ScrollView>
  );
}
