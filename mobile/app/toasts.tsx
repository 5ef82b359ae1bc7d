import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast, Toaster } from 'sonner-native';
import { usePalette } from '@/lib/palette';
import { notice$ } from '@/shared/notice';

export function Toasts(): ReactElement {
  const color = usePalette();
  useEffect(
    () =>
      notice$.onChange(({ value }) => {
        toast(value.text);
        AccessibilityInfo.announceForAccessibility(value.text);
      }),
    [],
  );
  return (
    <Toaster
      visibleToasts={1}
      toastOptions={{
        style: { backgroundColor: color('card'), borderColor: color('border'), borderWidth: 1 },
        titleStyle: { color: color('foreground') },
      }}
    />
  );
}
