import { signalsCrisis } from '@daily-wisdom/core/crisis/screen';
import { PLAZA_LENGTH } from '@daily-wisdom/core/limits';
import { lengthProblem } from '@daily-wisdom/core/text-length';
import { useValue } from '@legendapp/state/react';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/context/services';
import { personal$ } from '@/database/personal/state';
import { useOnline } from '@/shared/api/query-client';
import { failureText } from '@/shared/i18n/failure-text';
import { goTo } from '@/shared/navigation/navigator';
import { refreshFeed } from './use-feed';

interface Post {
  text: string;
  canPost: boolean;
  problem: string | null;
  setText(text: string): void;
  post(): void;
}

export function usePost(): Post {
  const { api } = useServices();
  const online = useOnline();
  const text = useValue(personal$.plazaDraft);
  const posting = useMutation({
    mutationFn: async () => {
      if (signalsCrisis(text) || (await api.post(text)).kind === 'support')
        return goTo('Support', { heard: true });
      if (personal$.plazaDraft.peek() === text) personal$.plazaDraft.set('');
      await refreshFeed();
    },
  });
  return {
    text,
    // Words that ask for help are never held back by the length rule or by being offline.
    canPost:
      (online && !posting.isPending && !lengthProblem(text, PLAZA_LENGTH)) || signalsCrisis(text),
    problem: posting.error && failureText(posting.error),
    setText: (next) => {
      personal$.plazaDraft.set(next);
      if (posting.isError) posting.reset();
    },
    post: () => posting.mutate(),
  };
}
