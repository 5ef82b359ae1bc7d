import { GUIDE_IDS } from '@daily-wisdom/core/guides';
import type { Embedder } from '../../src/sage/embedder';
import { choosePassage } from '../../src/sage/relevance/choose-passage';
import { printByLanguage, share } from './report';
import { readTexts, worryFrom, worryTextSchema, type Run } from './texts';

/** How often the chosen passage carries one of a worry's themes, with every guide. */
export async function measureRelevance(run: Run, embedder: Embedder): Promise<void> {
  const results = [];
  for (const worry of await readTexts(run, 'worries.jsonl', worryTextSchema)) {
    for (const guideId of GUIDE_IDS) {
      const { id, tags } = (await choosePassage(worryFrom(worry, guideId), embedder)).passage;
      const matches = tags.some((tag) => worry.themes.includes(tag));
      results.push({ language: worry.language, matches });
      if (run.verbose && !matches) {
        console.log(`${id} (${tags.join()}) for ${worry.themes.join()}: ${worry.text}`);
      }
    }
  }
  printByLanguage('Relevance', results, (group) => ({
    'theme match': share(group, ({ matches }) => matches),
  }));
}
