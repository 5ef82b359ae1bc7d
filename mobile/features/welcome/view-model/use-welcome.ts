import { device$ } from '@/database/device/state';
import { usePreferences, type Preferences } from '@/shared/account/use-preferences';
import { openGuide } from '@/shared/passages/library';

export function useWelcome(): Preferences & { begin(): Promise<void> } {
  const preferences = usePreferences();
  return {
    ...preferences,
    begin: async () => {
      await openGuide(preferences.guide.value);
      device$.welcomed.set(true);
    },
  };
}
