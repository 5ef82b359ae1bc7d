import * as Dialog from '@rn-primitives/dialog';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { FadeIn } from './fade-in';
import { Text } from './text';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  body?: string;
  /** The actions. Cancel is always added below them. */
  children: ReactNode;
}

export function Sheet({ open, onClose, title, body, children }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Dialog.Root open onOpenChange={onClose} className="absolute">
      <Dialog.Portal>
        <View accessibilityViewIsModal className="absolute inset-0 justify-end web:fixed">
          <Dialog.Overlay className="absolute inset-0 bg-black/50" />
          <FadeIn>
            <Dialog.Content
              aria-label={title}
              className="w-full max-w-[520px] self-center rounded-t-sheet bg-card web:mx-auto"
              style={{ paddingBottom: bottom }}
            >
              <ScrollView className="max-h-[520px]" contentContainerClassName="gap-3 p-5 pt-6">
                <Dialog.Title asChild>
                  <Text look="title">{title}</Text>
                </Dialog.Title>
                {body && (
                  <Text look="soft" className="mb-2">
                    {body}
                  </Text>
                )}
                {children}
                <Button look="quiet" label={t('common.cancel')} onPress={onClose} />
              </ScrollView>
            </Dialog.Content>
          </FadeIn>
        </View>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
