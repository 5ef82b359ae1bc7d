import type { ModerationQueue } from '@daily-wisdom/core/contracts/plaza';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Loading } from '@/components/molecules/awaiting';
import { useServices } from '@/context/services';
import { failureText } from '@/shared/i18n/failure-text';
import { notify } from '@/shared/notice';

interface Verdict {
  id: string;
  verdict: 'hide' | 'dismiss';
}

interface Moderation {
  messages: ModerationQueue['messages'] | undefined;
  loading: Loading;
  deciding: boolean;
  decide(verdict: Verdict): void;
}

export function useModeration(): Moderation {
  const { api } = useServices();
  const queue = useQuery({ queryKey: ['moderation'], queryFn: () => api.moderationQueue() });
  const decision = useMutation({
    mutationFn: ({ id, verdict }: Verdict) => api.moderate(id, verdict),
    onError: (error) => notify(failureText(error)),
    onSettled: () => queue.refetch(),
  });
  return {
    messages: queue.data?.messages,
    loading: queue,
    deciding: decision.isPending,
    decide: decision.mutate,
  };
}
