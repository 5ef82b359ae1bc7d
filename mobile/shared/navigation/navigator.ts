import type { Routes, Tab } from './routes';

export interface Navigator {
  open(name: keyof Routes, params: object | undefined): void;
  openTab(tab: Tab): void;
  back(): void;
  currentScreen(): string | undefined;
}

let navigator: Navigator | null = null;
const waiting: ((navigator: Navigator) => void)[] = [];

/** Today is on screen, and a reminder can be tapped, before navigation is ready; those moves wait. */
function move(step: (navigator: Navigator) => void): void {
  if (navigator) step(navigator);
  else waiting.push(step);
}

export function attachNavigator(ready: Navigator | null): void {
  navigator = ready;
  if (ready) for (const step of waiting.splice(0)) step(ready);
}

export function goTo<Name extends keyof Routes>(
  name: Name,
  ...[params]: undefined extends Routes[Name] ? [] : [Routes[Name]]
): void {
  move((ready) => ready.open(name, params));
}

/** Closes whatever is open and shows a tab. */
export function goToTab(tab: Tab): void {
  move((ready) => ready.openTab(tab));
}

export function goBack(): void {
  move((ready) => ready.back());
}

export function isShowing(name: keyof Routes): boolean {
  return navigator?.currentScreen() === name;
}
