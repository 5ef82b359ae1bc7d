import { usePreferences, type Preferences } from '@/shared/account/use-preferences';
import { goBack } from '@/shared/navigation/navigator';

export function usePreferenceScreen(): Preferences & { back(): void } {
  return { ...usePreferences(), back: goBack };
}
