import { useAccount } from '@/shared/account/session';
import { goBack } from '@/shared/navigation/navigator';
import { askToSignIn } from '@/shared/navigation/with-account';

interface Member {
  /** Screens are keyed by it, so that nothing typed by one person is shown to the next. */
  id: string | undefined;
  signIn(): void;
  back(): void;
}

export function useMember(): Member {
  return { id: useAccount()?.user.id, signIn: askToSignIn, back: goBack };
}
