export const SESSION_MINUTES = [1, 3, 5] as const;
export type Minutes = (typeof SESSION_MINUTES)[number];
export type Phase = 'in' | 'hold' | 'out';

const IN_MS = 4000;
const HOLD_ENDS_MS = 8000;
const CYCLE_MS = 14_000;

/** Whole breaths, so that a session lasts its minutes and ends on a finished exhale. */
export function breathsIn(minutes: Minutes): number {
  return Math.ceil((minutes * 60_000) / CYCLE_MS);
}

export function sessionMs(minutes: Minutes): number {
  return breathsIn(minutes) * CYCLE_MS;
}

/** Where a session stands after so much time. All else is derived from the clock through this. */
export function momentAt(elapsedMs: number): { phase: Phase; breath: number; secondsLeft: number } {
  const inCycle = elapsedMs % CYCLE_MS;
  const [phase, endsAt]: [Phase, number] =
    inCycle < IN_MS
      ? ['in', IN_MS]
      : inCycle < HOLD_ENDS_MS
        ? ['hold', HOLD_ENDS_MS]
        : ['out', CYCLE_MS];
  const breath = Math.floor(elapsedMs / CYCLE_MS) + 1;
  return { phase, breath, secondsLeft: Math.ceil((endsAt - inCycle) / 1000) };
}

/** How full the lungs are, from 0 to 1, easing at both ends of each movement. */
export function fullnessAt(elapsedMs: number): number {
  'worklet';
  const inCycle = elapsedMs % CYCLE_MS;
  const linear = Math.min(1, inCycle / IN_MS, (CYCLE_MS - inCycle) / (CYCLE_MS - HOLD_ENDS_MS));
  return (1 - Math.cos(linear * Math.PI)) / 2;
}
