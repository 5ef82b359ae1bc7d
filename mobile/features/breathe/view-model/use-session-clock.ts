import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface SessionClock {
  running: boolean;
  /** Where the current run began, or where the pause holds. */
  fromMs: number;
  /** Updated on each whole second of the session. */
  elapsedMs: number;
  run(): void;
  pause(): void;
}

interface Run {
  fromMs: number;
  startedAt: number | null;
}

/** Stops a run at this moment. The clock is read now, not when React gets to the update. */
function pausedNow(): (run: Run) => Run {
  const now = performance.now();
  return ({ fromMs, startedAt }) => ({
    fromMs: fromMs + now - (startedAt ?? now),
    startedAt: null,
  });
}

/** Time is read from the clock, never summed from ticks, so late timers cost nothing. */
export function useSessionClock(totalMs: number): SessionClock {
  const [{ fromMs, startedAt }, setRun] = useState<Run>({ fromMs: 0, startedAt: null });
  const [elapsedMs, setElapsedMs] = useState(0);
  const running = startedAt !== null && elapsedMs < totalMs;

  useEffect(() => {
    if (!running) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      const elapsed = Math.min(totalMs, fromMs + performance.now() - startedAt);
      setElapsedMs(elapsed);
      timer = setTimeout(tick, Math.ceil(1000 - (elapsed % 1000)));
    };
    tick();
    const leaving = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setRun(pausedNow());
    });
    return () => {
      clearTimeout(timer);
      leaving.remove();
    };
  }, [running, fromMs, startedAt, totalMs]);

  return {
    running,
    fromMs,
    elapsedMs,
    run: () => setRun({ fromMs, startedAt: performance.now() }),
    pause: () => setRun(pausedNow()),
  };
}
