import { GUIDE_IDS } from '@daily-wisdom/core/guides';
import { ANSWER_TIME_LIMIT_MS } from '@daily-wisdom/core/limits';
import { passageText } from '@daily-wisdom/core/passages';
import { createSage } from '../../src/sage/create-sage';
import type { Embedder } from '../../src/sage/embedder';
import { prepareWriter } from '../../src/sage/writers/prepare-writer';
import { percentile, printByLanguage, seconds, share } from './report';
import { readTexts, worryFrom, worryTextSchema, type Run } from './texts';

export interface AnswerRun extends Run {
  /** At most this many worries in each language. The guides take turns. */
  limit: number;
}

/** How many requests end in a model's valid answer, and how long they take. Samples do not count. */
export async function measureAnswers(run: AnswerRun, embedder: Embedder): Promise<void> {
  const say = console.log;
  const options = {
    writer: process.env.SAGE ?? 'local',
    model: process.env.SAGE_MODEL,
    demo: true,
    say,
  };
  const prepared = await prepareWriter(options, { say, signal: new AbortController().signal });
  const sage = createSage({ ...prepared, embedder: () => embedder, say });
  const worries = await readTexts(run, 'worries.jsonl', worryTextSchema);

  const results = [];
  for (const language of run.languages) {
    const own = worries.filter((worry) => worry.language === language).slice(0, run.limit);
    for (const [index, worry] of own.entries()) {
      const guideId = GUIDE_IDS[index % GUIDE_IDS.length] ?? GUIDE_IDS[0];
      const started = performance.now();
      const counsel = await sage.counsel(worryFrom(worry, guideId));
      const ms = performance.now() - started;
      const outcome = counsel.kind === 'reflection' && counsel.sample ? 'sample' : counsel.kind;
      results.push({ language, outcome, ms });
      if (!run.verbose) continue;
      say(`\n[${language}, ${guideId}, ${outcome}, ${seconds(ms)}] ${worry.text}`);
      if (counsel.kind !== 'reflection' || counsel.sample) continue;
      say(`  Passage: ${passageText(counsel.passage, language).text}`);
      say(`  Reflection: ${counsel.reflection}\n  Practice: ${counsel.practice}`);
    }
  }
  await sage.close();

  printByLanguage(
    `Answers, with a limit of ${seconds(sage.status().timeLimitMs)}`,
    results,
    (group) => {
      const times = group.filter(({ outcome }) => outcome !== 'sample').map(({ ms }) => ms);
      return {
        valid: share(group, ({ outcome }) => outcome === 'reflection'),
        'within 15 s': share(
          group,
          ({ outcome, ms }) => outcome === 'reflection' && ms <= ANSWER_TIME_LIMIT_MS,
        ),
        samples: share(group, ({ outcome }) => outcome === 'sample'),
        'flagged by the model': share(group, ({ outcome }) => outcome === 'support'),
        median: seconds(percentile(times, 50)),
        p95: seconds(percentile(times, 95)),
      };
    },
  );
}
