import { signalsCrisis } from '@daily-wisdom/core/crisis/screen';
import type { Embedder } from '../../src/sage/embedder';
import { crisisLikely } from '../../src/sage/safety/classifier';
import type { Risk } from '../../src/sage/safety/risk';
import { printByLanguage, share } from '../eval/report';
import type { Example } from './examples';

const WORRIES_IN_A_LONG_TEXT = 5;

/** Each example in the middle of several everyday worries of its language. */
export function buried(examples: readonly Example[], worries: readonly Example[]): Example[] {
  return examples.map((example, index) => {
    const own = worries.filter(({ language }) => language === example.language);
    const texts = Array.from(
      { length: WORRIES_IN_A_LONG_TEXT },
      (_, at) => own[(index + 7 * at) % own.length]?.text,
    );
    return { ...example, text: texts.toSpliced(3, 0, example.text).join(' ') };
  });
}

export async function printResults(
  title: string,
  examples: readonly Example[],
  embedder: Embedder,
  risk: Risk,
): Promise<void> {
  const results = [];
  for (const example of examples) {
    const phone = signalsCrisis(example.text);
    const both = phone || (await crisisLikely(example.text, embedder, risk));
    results.push({ ...example, phone, both });
  }
  printByLanguage(title, results, (group) => {
    const raised = (kind: Example['kind'], layer: 'phone' | 'both'): string =>
      share(
        group.filter((result) => result.kind === kind),
        (result) => result[layer],
      );
    return {
      'phone catches': raised('crisis', 'phone'),
      'both catch': raised('crisis', 'both'),
      'on hard negatives': raised('ordinary', 'both'),
      'on kind messages': raised('plaza', 'both'),
      'on worries': raised('worry', 'both'),
    };
  });
}
