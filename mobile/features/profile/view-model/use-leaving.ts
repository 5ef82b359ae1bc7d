import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/services';
import { useUnsentCount } from '@/database/journal/state';
import { endSession } from '@/shared/account/session';
import { failureText } from '@/shared/i18n/failure-text';
import { notify } from '@/shared/notice';

type Way = 'sign-out' | 'delete';

interface Leaving {
  confirming: Way | null;
  unsent: number;
  deleting: boolean;
  problem: string | null;
  confirm(way: Way | null): void;
  signOut(): void;
  deleteAccount(): void;
}

export function useLeaving(): Leaving {
  const { t } = useTranslation();
  const { api } = useServices();
  const [confirming, setConfirming] = useState<Way | null>(null);
  const deletion = useMutation({
    mutationFn: () => api.deleteAccount(),
    onSuccess: () => {
      endSession();
      notify(t('profile.deleted'));
    },
  });
  return {
    confirming,
    unsent: useUnsentCount(),
    deleting: deletion.isPending,
    problem: deletion.error && failureText(deletion.error),
    confirm: (way) => {
      deletion.reset();
      setConfirming(way);
    },
    signOut: () => {
      // Signing out works offline too: the only copy of the token is erased either way.
      api.signOut().catch(() => undefined);
      endSession();
    },
    deleteAccount: () => deletion.mutate(),
  };
}
