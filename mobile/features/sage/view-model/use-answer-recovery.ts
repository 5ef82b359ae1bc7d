import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/context/services';
import { useAccount } from '@/shared/account/session';
import { recoverAnswer } from '../model/asking';

/** Looks for a lost answer at launch, on return and on reconnecting. Today then leads to it. */
export function useAnswerRecovery(): void {
  const { api } = useServices();
  const userId = useAccount()?.user.id;
  useQuery({
    queryKey: ['lost-answer', userId],
    queryFn: () => recoverAnswer(api),
    enabled: userId !== undefined,
  });
}
