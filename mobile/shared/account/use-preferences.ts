import type { GuideId } from '@daily-wisdom/core/guides';
import type { Language } from '@daily-wisdom/core/languages';
import { useValue } from '@legendapp/state/react';
import { device$ } from '@/database/device/state';
import { changeSettings } from './session';

interface Preference<Value> {
  value: Value;
  onChange(value: Value): void;
}

export interface Preferences {
  language: Preference<Language>;
  guide: Preference<GuideId>;
}

export function usePreferences(): Preferences {
  return {
    language: {
      value: useValue(device$.language),
      onChange: (language) => changeSettings({ language }),
    },
    guide: { value: useValue(device$.guideId), onChange: (guideId) => changeSettings({ guideId }) },
  };
}
