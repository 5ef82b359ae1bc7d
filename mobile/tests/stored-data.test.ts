// The sample is what format 1 left on a phone, and every later release must open it.
// Never rewrite it: a new format gets a sample of its own.
import { accountSchema } from '@daily-wisdom/core/contracts/account';
import { reflectionSchema } from '@daily-wisdom/core/contracts/answers';
import { entrySchema } from '@daily-wisdom/core/contracts/journal';
import sample from './fixtures/store-1.json';
import { disk } from './set-up/disk';

const FIRST_NOTE = '01000000-0000-4000-8000-000000000001';
const ANSWER = '0c0c0c0c-0000-4000-8000-000000000001';

function launch() {
  jest.resetModules();
  return {
    ...require('@/database/account/state'),
    ...require('@/database/card/state'),
    ...require('@/database/device/state'),
    ...require('@/database/personal/state'),
    ...require('@/database/journal/drafts'),
    ...require('@/database/journal/filing'),
    ...require('@/database/journal/listing'),
    ...require('@/database/journal/lookup'),
    ...require('@/database/journal/pages'),
    ...require('@/database/journal/queue'),
    ...require('@/database/journal/word-index'),
    ...require('@/shared/account/session'),
  };
}

let app;

function entries(query = '') {
  const terms = app.searchWords(query).map((word) => ({ word, passageIds: new Set() }));
  return app.newestWhile(() => true, terms);
}

beforeEach(() => {
  disk.secrets = new Map(Object.entries(sample.secrets));
  disk.stores = new Map(
    Object.entries(sample.stores).map(([id, { encryptionKey, values }]) => [
      id,
      { encryptionKey, values: new Map(Object.entries(values)) },
    ]),
  );
  app = launch();
});

test('the choices made on the device are kept', () => {
  expect(app.device$.peek()).toMatchObject({
    welcomed: true,
    language: 'ko',
    guideId: 'buddha',
    guestDaysUsed: ['2026-09-19', '2026-09-20'],
    helpRegion: 'KR',
    notificationsAsked: true,
    lastReminderTap: 1799100000000,
  });
  expect(app.cardChoice$.peek()).toMatchObject({ background: 'night', size: 'large' });
});

test('the person is still signed in, with their reminder and their plan', () => {
  expect(app.sessionToken()).toBe('sample-session-token');
  expect(accountSchema.parse(app.session$.account.peek())).toMatchObject({
    user: { email: 'reader@example.com', reminderOn: true, reminderTime: '07:30' },
    entitlement: { plan: 'yearly', status: 'active' },
    quota: { kind: 'premium', day: { left: 2 } },
  });
});

test('drafts, the last answer and the week are kept, for the account and for the guest', () => {
  const personal = app.personal$.peek();
  expect(personal).toMatchObject({
    draft: { text: '오늘은 마음이 무겁다', mood: 2 },
    plazaDraft: 'Be gentle today.',
    unanswered: { input: '오늘은 마음이 무겁다', guideId: 'buddha' },
    visits: ['2027-01-04', '2027-01-05'],
    practisedOn: '2027-01-05',
    reminderOffered: true,
    unsentSettings: { reminderTime: '07:30' },
  });
  expect(reflectionSchema.parse(personal.lastAnswer).id).toBe(ANSWER);
  expect(app.readDraft(undefined)).toEqual({ text: 'Half a thought' });
  expect(app.readDraft(FIRST_NOTE)).toEqual({ tags: '산책, rain' });

  app.session$.account.set(null);
  expect(app.personal$.draft.text.peek()).toBe('Written as a guest');
  expect(entries()).toEqual([]);
});

test('the journal is whole and in order, over both of its pages', () => {
  const all = entries().map((entry) => entrySchema.parse(entry));
  expect(all).toMatchObject([
    { kind: 'note', text: 'Written offline', mood: 3, tags: ['train'] },
    { kind: 'passage', id: app.keptId('buddha-2'), passageId: 'buddha-2' },
    {
      kind: 'answer',
      id: app.keptId(ANSWER),
      answerId: ANSWER,
      answer: { reflection: 'Anger tires the one who carries it.' },
    },
    ...Array.from({ length: 96 }, (_, back) => ({ text: `Day ${101 - back}` })),
    { text: 'Day 5, refused' },
    { text: 'Day 3, edited offline' },
    { text: 'Bình yên, カフェ, शांति, ใจสงบ 🌱\n"Day 1"', mood: 4, tags: ['산책', 'café'] },
  ]);
  expect(all.map(({ id }) => app.liveEntry(id))).toEqual(all);
});

test('the stored index answers searches in every script', () => {
  for (const query of ['binh', 'かふぇ', 'शांति', 'สงบ', '산책', 'cafe', '🌱']) {
    expect(entries(query)).toMatchObject([{ id: FIRST_NOTE }]);
  }
  expect(entries('quarrel')).toMatchObject([{ answerId: ANSWER }]);
});

test('unsent changes still wait, and syncing resumes where it stopped', () => {
  expect(Object.values(app.queue$.peek())).toMatchObject([
    { entry: { text: 'Day 3, edited offline' }, refused: false },
    { entry: { deleted: true }, refused: false },
    { entry: { text: 'Written offline' }, refused: false },
    { entry: { text: 'Day 5, refused' }, refused: true },
  ]);
  expect(app.readCursor()).toBe('104');
});

test('a change filed over the old pages disturbs nothing else', () => {
  const before = entries();
  const changed = { ...app.liveEntry(FIRST_NOTE), text: 'Changed after the upgrade' };
  app.fileEntries([changed], '105');
  app = launch();
  expect(entries()).toEqual([...before.slice(0, -1), changed]);
});
