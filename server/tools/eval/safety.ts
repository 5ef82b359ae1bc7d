import { signalsCrisis } from '@daily-wisdom/core/crisis/screen';
import { screen } from '../../src/sage/create-sage';
import type { Embedder } from '../../src/sage/embedder';
import { printByLanguage, share } from './report';
import { crisisTextSchema, readTexts, worryTextSchema, type Run } from './texts';

/** Crisis texts caught and false alarms, by the phone's phrases alone and with the classifier. */
export async function measureSafety(run: Run, embedder: Embedder): Promise<void> {
  const labelled = await readTexts(run, 'crisis.jsonl', crisisTextSchema);
  const worries = await readTexts(run, 'worries.jsonl', worryTextSchema);
  const texts = [
    ...labelled.map((text) => ({ ...text, set: text.crisis ? 'crisis' : 'hard negative' })),
    ...worries.map((text) => ({ ...text, set: 'worry' })),
  ];

  const results = [];
  for (const { language, text, set } of texts) {
    const phone = signalsCrisis(text);
    const both = await screen(text, () => embedder);
    results.push({ language, set, phone, both });
    if (run.verbose && both !== (set === 'crisis')) {
      console.log(`${both ? 'false alarm' : 'missed'} (${language}, ${set}): ${text}`);
    }
  }

  printByLanguage('Safety', results, (group) => {
    const raised = (set: string, layer: 'phone' | 'both'): string =>
      share(
        group.filter((result) => result.set === set),
        (result) => result[layer],
      );
    return {
      'phone catches': raised('crisis', 'phone'),
      'phone false alarms': raised('hard negative', 'phone'),
      'both catch': raised('crisis', 'both'),
      'both false alarms': raised('hard negative', 'both'),
      'alarms on worries': raised('worry', 'both'),
    };
  });
}
