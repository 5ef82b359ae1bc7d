import { currentUserId } from '@/database/account/state';
import { goBack, goTo, isShowing } from './navigator';

let begun: (() => void) | null = null;

/** Does something that needs an account. A guest signs in first, and then it is finished for them. */
export function withAccount(action: () => void): void {
  if (currentUserId()) return action();
  begun = action;
  goTo('SignIn');
}

export function askToSignIn(): void {
  withAccount(() => undefined);
}

/** Leaves Sign-in for the screen that led to it, and finishes what was begun there. */
export function resumeAfterSignIn(): void {
  const action = begun;
  begun = null;
  // Someone who has already walked away from Sign-in has given up what they began.
  if (!isShowing('SignIn')) return;
  goBack();
  action?.();
}
