import { useAccount } from '@/shared/account/session';
import { askToSignIn } from '@/shared/navigation/with-account';

/** The Plaza is for members. */
export function useEntrance(): { member: boolean; signIn(): void } {
  return { member: useAccount() !== null, signIn: askToSignIn };
}
