import { GUIDE_IDS } from '@daily-wisdom/core/guides';
import { LANGUAGES } from '@daily-wisdom/core/languages';
import { loadPassages } from '@daily-wisdom/core/passages';
import { describe, expect, it } from 'vitest';
import { checkDraft } from '../../src/sage/checks/draft';
import { isWrittenIn } from '../../src/sage/checks/language';
import { llamaRuntime } from '../../src/sage/models/runtime';
import { assembled } from '../../src/sage/prompt/conversation';
import { pointOf, POINTS } from '../../src/sage/prompt/points';
import { firstSentence } from '../../src/sage/prompt/sentences';
import { EXAMPLE_TOPICS, VOICES } from '../../src/sage/prompt/voices';
import { ledDraft, type ContinueReply } from '../../src/sage/writers/led-draft';
import { brief } from './fixtures';

/** A model that writes these texts in turn, and what its reply holds. */
function scripted(...texts: string[]) {
  const model = {
    reply: '',
    grammars: [] as string[],
    write: (async (lead, grammar, finished) => {
      const kept = finished(texts.shift() ?? '');
      model.reply += lead + (kept ?? '');
      model.grammars.push(grammar);
      return kept;
    }) as ContinueReply,
  };
  return model;
}

const ENGLISH = [
  ' false',
  'worn out by work",',
  ' tired after a long week.",',
  ' the body softens",',
  ' sees the week as wind.',
  ' rest. And more',
];

it('puts the sentences in reading order, and shows the passage after the person is heard', async () => {
  const model = scripted(...ENGLISH);
  const verdict = checkDraft(await ledDraft(brief(), model.write), brief());
  expect(verdict).toEqual({
    kind: 'sound',
    reflection: expect.stringMatching(
      /^It [\w ]+ tired after a long week\. This passage sees the week as wind\. [\w ,]+ rest\.$/,
    ),
    practice: expect.stringMatching(/, and notice \w+ the body softens\.$/),
  });
  expect(Object.keys(JSON.parse(`${model.reply}"}`))).toEqual([
    'crisis',
    'gist',
    'heard',
    'practice',
    'passage',
    'meaning',
    'comfort',
  ]);
});

it('writes nothing more once the model raises its flag', async () => {
  const model = scripted(' true');
  expect(checkDraft(await ledDraft(brief(), model.write), brief())).toEqual({ kind: 'crisis' });
  expect(model.reply).toBe('{"crisis": true');
});

it('gives no draft when a sentence never ends', async () => {
  const model = scripted(...ENGLISH.slice(0, 3), ' it go and go and go');
  expect(checkDraft(await ledDraft(brief(), model.write), brief()).kind).toBe('flawed');
});

it.each([
  [
    'en',
    ' hard to be awake at 3 a.m. with Dr. Lee’s words. More',
    ' hard to be awake at 3 a.m. with Dr. Lee’s words.',
  ],
  ['en', ' hard to wake at 3 a.m.",', ' hard to wake at 3 a.m.'],
  ['en', ' like 2.5 hours of', null],
  ['pt', ' difícil perder a irmã. Mais', ' difícil perder a irmã.'],
  ['zh', '你很累。",', '你很累。'],
  ['hi', 'यह कठिन है। और', 'यह कठिन है।'],
  ['th', 'คุณเหนื่อย มาก",', 'คุณเหนื่อย มาก'],
] as const)('finds where a sentence ends: %s %s', (language, text, sentence) => {
  expect(firstSentence(text, language)).toBe(sentence);
});

describe.each(LANGUAGES)('the voice of %s', (language) => {
  it('has examples that would pass the checks themselves', () => {
    const verdicts = VOICES[language].examples.map(
      (example) =>
        checkDraft(JSON.stringify(assembled(example, language)), brief({ language })).kind,
    );
    expect(verdicts).toEqual(EXAMPLE_TOPICS.map(() => 'sound'));
  });

  it('gives grammars that llama.cpp accepts', async () => {
    const llama = await llamaRuntime();
    for (const guideId of GUIDE_IDS) {
      const model = scripted(...ENGLISH);
      await ledDraft(brief({ language, guideId }), model.write);
      const parsed = model.grammars.map((grammar) => llama.createGrammar({ grammar }));
      expect(await Promise.all(parsed)).toHaveLength('afterPoint' in VOICES[language] ? 5 : 6);
    }
  });
});

it.each(LANGUAGES)('has in %s a short point for every passage, and no other', async (language) => {
  const passages = (await Promise.all(GUIDE_IDS.map(loadPassages))).flat();
  const points = passages.map((passage) => pointOf(passage, language));
  expect(Object.keys(POINTS[language]).sort()).toEqual(passages.map(({ id }) => id).sort());
  expect(points.filter((point) => point.length > 100)).toEqual([]);
  expect(isWrittenIn(language, points.slice(0, 3).join(' '), '')).toBe(true);
});

it('meets grief with its own comfort, whoever the guide is', async () => {
  const model = scripted(...ENGLISH);
  await ledDraft(brief({ guideId: 'confucius', theme: 'grief' }), model.write);
  const { gist, comfort } = JSON.parse(`${model.reply}"}`);
  expect(gist).toMatch(/^feels grief because/);
  expect(VOICES.en.griefLeads.comfort.map((lead) => `${lead} rest.`)).toContain(comfort);
});

it.each(['つらいです。', 'つらいですね。'])('ends %s in sympathy, once', async (heard) => {
  const model = scripted(' false', 'tired",', heard, 'みましょう。', '大丈夫です。');
  const { reflection } = JSON.parse(await ledDraft(brief({ language: 'ja' }), model.write));
  expect(reflection).toMatch(/^つらいですね。この一節は/);
});

it.each([
  ['hi', 'यह अंश याद दिलाता है कि ', '।'],
  ['ko', '이 구절은 ', '고 말해요.'],
] as const)(
  'states the point in %s, and has the model go on from it',
  async (language, start, end) => {
    const model = scripted(' false', 'tired",', 'a",', 'b",', 'c",');
    const asked = brief({ language });
    const { reflection } = JSON.parse(await ledDraft(asked, model.write));
    const { heard, meaning, comfort } = JSON.parse(`${model.reply}"}`);
    expect(meaning).toBe(start + pointOf(asked.passage, language).slice(0, -1) + end);
    expect(reflection).toBe(`${heard} ${meaning} ${comfort}`);
  },
);
