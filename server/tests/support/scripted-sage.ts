import { signalsCrisis } from '@daily-wisdom/core/crisis/screen';
import { ANSWER_TIME_LIMIT_MS } from '@daily-wisdom/core/limits';
import { loadPassages } from '@daily-wisdom/core/passages';
import type { Counsel, Sage, SageStatus, Worry } from '../../src/sage/sage';

/** A sage whose counsel a test decides, and which remembers what it was asked. */
export class ScriptedSage implements Sage {
  worries: Worry[] = [];
  screened: string[] = [];
  ready = true;
  /** Used once each, in order, before the usual reflection. */
  script: Counsel[] = [];
  private turn: Promise<void> = Promise.resolve();

  status(): SageStatus {
    return { writer: 'stand-in', ready: this.ready, timeLimitMs: ANSWER_TIME_LIMIT_MS };
  }

  async needsSupport(text: string): Promise<boolean> {
    this.screened.push(text);
    return signalsCrisis(text);
  }

  async counsel(worry: Worry): Promise<Counsel> {
    const call = this.worries.push(worry);
    const { turn } = this;
    this.turn = Promise.resolve();
    await turn;
    const passages = await loadPassages(worry.guideId);
    const passage = passages.find(({ id }) => !worry.recentPassageIds.includes(id));
    if (!passage) throw new Error(`${worry.guideId} has too few passages`);
    return (
      this.script.shift() ?? {
        kind: 'reflection',
        reflection: `Reflection ${call}`,
        practice: `Practice ${call}`,
        passage,
        sample: false,
      }
    );
  }

  /** Keeps the next counsel waiting until the returned function is called. */
  holdNext(): () => void {
    let release = (): void => undefined;
    this.turn = new Promise((resolve) => (release = resolve));
    return release;
  }

  async close(): Promise<void> {}
}
