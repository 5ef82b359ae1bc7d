import { ANA, BEN, newDevice } from './device';
import { entryOf, modelServer } from './model-server';

const NOW = Date.parse('2027-03-01T09:00:00Z');
const DAY_MS = 86_400_000;
const ANSWER = {
  id: '0c0c0c0c-0000-4000-8000-000000000003',
  passageId: 'laozi-8',
  mood: 2,
  input: 'My sister will not call back',
  reflection: 'Waiting is heavy.',
  practice: 'Walk once around the block.',
  language: 'en',
  sample: false,
};

let serverTime, server, phone, tablet;
const textsOnServer = () => server.entries().map(({ text }) => text);
const sync = async (...devices) => {
  for (const device of devices) await device.syncJournal(server.api);
};
const pass = (ms, skew = 0) => jest.setSystemTime((serverTime += ms) + skew);

/** An api whose replies wait until they are released. */
function slowApi() {
  let release, called;
  const released = new Promise((resolve) => (release = resolve));
  const waiting = new Promise((resolve) => (called = resolve));
  const slowed = Object.entries(server.api).map(([name, call]) => [
    name,
    jest.fn(async (...args) => {
      const reply = await call(...args);
      called();
      await released;
      return reply;
    }),
  ]);
  return { api: Object.fromEntries(slowed), waiting, release };
}

beforeEach(() => {
  jest.useFakeTimers({ now: (serverTime = NOW) });
  server = modelServer({ now: () => serverTime, pageSize: 2 });
  phone = newDevice();
  tablet = newDevice();
});

describe('the queue', () => {
  test('a note written before a kill is uploaded once', async () => {
    phone.addNote({ text: 'On the train', mood: 4 });
    const putEntry = jest.spyOn(server.api, 'putEntry');
    phone.launch();
    await Promise.all([phone.syncJournal(server.api), phone.syncJournal(server.api)]);
    await sync(phone.launch());
    expect(putEntry).toHaveBeenCalledTimes(1);
    expect(server.entries()).toMatchObject([{ text: 'On the train', mood: 4 }]);
  });

  test('after many failures, that note and a later one both arrive', async () => {
    phone.addNote({ text: 'first' });
    const putEntry = () => Promise.reject(new phone.Failure('unavailable'));
    for (let tries = 0; tries < 50; tries += 1) {
      expect(await phone.syncJournal({ ...server.api, putEntry })).toBe(false);
    }
    phone.addNote({ text: 'second' });
    expect(await phone.syncJournal(server.api)).toBe(true);
    expect(textsOnServer()).toEqual(['first', 'second']);
  });

  test.each([
    ['too_long', true],
    ['unavailable', false],
    ['timeout', false],
  ])('an entry that meets %s stays, and blocks no other', async (code, refused) => {
    phone.addNote({ text: 'bad' });
    phone.addNote({ text: 'good' });
    server.write(entryOf({ text: 'from elsewhere' }));
    const putEntry = (id, input) =>
      input.text === 'bad'
        ? Promise.reject(new phone.Failure(code))
        : server.api.putEntry(id, input);
    await phone.syncJournal({ ...server.api, putEntry });
    expect(textsOnServer()).toContain('good');
    expect(phone.texts().sort()).toEqual(['bad', 'from elsewhere', 'good']);
    expect(phone.unsent()).toMatchObject([{ entry: { text: 'bad' }, refused }]);
  });

  test('an edit made while the entry is on its way is sent after it', async () => {
    phone.addNote({ text: 'draft' });
    const { api, waiting, release } = slowApi();
    const syncing = phone.syncJournal(api);
    await waiting;
    phone.editEntry(phone.entries()[0], { text: 'final' });
    release();
    await syncing;
    expect(phone.texts()).toEqual(['final']);
    pass(1000);
    await sync(phone);
    expect(textsOnServer()).toEqual(['final']);
  });

  test('a write that the device refuses throws, and shows nothing', () => {
    phone.writesLeft = 0;
    expect(() => phone.addNote({ text: 'no room' })).toThrow();
    expect(() => phone.keepPassage('laozi-8')).toThrow();
    expect(phone.entries()).toEqual([]);
  });

  test('a kill after any write of a long pull loses and doubles nothing', async () => {
    server = modelServer({ pageSize: 70 });
    const texts = Array.from({ length: 150 }, (_, n) => `n${n}`);
    for (const [n, text] of texts.entries()) {
      const id = `0${n % 3}${entryOf({}).id.slice(2)}`;
      server.write(entryOf({ id, text, createdAt: new Date(NOW - n * DAY_MS).toISOString() }));
    }
    for (let writes = 0, finished = false; !finished; writes += 1) {
      const device = newDevice();
      device.writesLeft = writes;
      finished = await device.syncJournal(server.api);
      expect(texts).toEqual(expect.arrayContaining(device.launch().texts()));
      await sync(device);
      expect(device.texts()).toEqual(texts);
    }
  });
});

describe('clocks', () => {
  beforeEach(async () => {
    phone.addNote({ text: 'original' });
    await sync(phone, tablet);
  });

  test('a week-old offline edit reaches a device that has synced since', async () => {
    pass(1000);
    phone.editEntry(phone.entries()[0], { text: 'edited offline' });
    pass(7 * DAY_MS);
    tablet.addNote({ text: 'newer' });
    await sync(tablet, phone, tablet);
    expect(tablet.texts()).toEqual(['newer', 'edited offline']);
  });

  test.each([365, -365])('edits follow one another with a clock %i days off', async (days) => {
    for (const [device, text, skew] of [
      [phone, 'one', days * DAY_MS],
      [tablet, 'two', 0],
      [phone, 'three', days * DAY_MS],
    ]) {
      pass(1000, skew);
      device.editEntry(device.entries()[0], { text });
      await sync(device, phone, tablet);
      expect([...phone.texts(), ...tablet.texts()]).toEqual([text, text]);
    }
  });

  test.each([
    ['nothing', 'fast'],
    ['an edit', 'amended'],
    ['a deletion', undefined],
  ])('a fast phone that hears no reply sends again, after %s elsewhere', async (what, text) => {
    const putEntry = async (id, input) => {
      await server.api.putEntry(id, input);
      throw new phone.Failure('timeout');
    };
    pass(1000, DAY_MS);
    phone.editEntry(phone.entries()[0], { text: 'fast' });
    await phone.syncJournal({ ...server.api, putEntry });
    pass(1000);
    await sync(tablet);
    if (what === 'an edit') tablet.editEntry(tablet.entries()[0], { text });
    if (what === 'a deletion') tablet.removeEntry(tablet.entries()[0]);
    await sync(tablet);
    pass(1000, DAY_MS);
    await sync(phone);
    expect(textsOnServer()[0]).toBe(text);
    expect(phone.unsent()).toEqual([]);
    expect(phone.entries()).toEqual(server.entries());
  });

  test('an edit waits while the server’s clock is behind the version it edits', async () => {
    pass(-5000);
    phone.editEntry(phone.entries()[0], { text: 'edited' });
    expect(await phone.syncJournal(server.api)).toBe(false);
    pass(6000);
    await sync(phone);
    expect(textsOnServer()).toEqual(['edited']);
  });

  test('a deletion outlasts an older offline edit, and leaves no text on either disk', async () => {
    pass(1000);
    tablet.editEntry(tablet.entries()[0], { text: 'original, amended' });
    pass(1000);
    phone.removeEntry(phone.entries()[0]);
    await sync(phone, tablet, phone);
    expect([...server.entries(), ...phone.entries(), ...tablet.entries()]).toEqual([]);
    expect(phone.onDisk() + tablet.onDisk()).not.toContain('original');
  });
});

describe('keeping', () => {
  test('keeping again changes nothing, even on a device that has not synced', async () => {
    phone.keepPassage('laozi-8');
    phone.editEntry(phone.entries()[0], { text: 'Like water' });
    phone.keepPassage('laozi-8');
    pass(1000);
    await sync(phone);
    pass(1000);
    tablet.keepPassage('laozi-8');
    await sync(tablet, phone);
    expect([...phone.texts(), ...tablet.texts()]).toEqual(['Like water', 'Like water']);
  });

  test('a passage deleted earlier can be kept by a device that never heard of that', async () => {
    phone.keepPassage('laozi-8');
    pass(1000);
    phone.removeEntry(phone.entries()[0]);
    await sync(phone);
    pass(1000);
    tablet.keepPassage('laozi-8');
    await sync(tablet, tablet, phone);
    expect(phone.entries()).toMatchObject([{ passageId: 'laozi-8' }]);
  });

  test.each(['here', 'elsewhere'])('an answer deleted %s leaves the phone', async (where) => {
    phone.personal$.lastAnswer.set({ ...ANSWER });
    phone.keepAnswer(ANSWER);
    await sync(phone, tablet);
    pass(1000);
    const deleteEntry = jest.spyOn(server.api, 'deleteEntry');
    const deleter = where === 'here' ? phone : tablet;
    deleter.removeEntry(deleter.entries()[0]);
    await sync(deleter, phone);
    expect(phone.personal$.lastAnswer.peek()).toBeNull();
    expect(phone.onDisk()).not.toContain('sister');
    expect(deleteEntry.mock.calls[0][2]).toBe(ANSWER.id);
  });
});

describe('accounts', () => {
  test('unsent notes wait for their own account, unseen by the next person', async () => {
    phone.addNote({ text: 'private' });
    phone.signIn(null);
    await sync(phone);
    phone.signIn(BEN);
    await sync(phone);
    expect([...phone.entries(), ...server.entries()]).toEqual([]);
    phone.signIn(ANA);
    await sync(phone);
    expect(textsOnServer()).toEqual(['private']);
  });

  test('a change of account stops a sync that is under way', async () => {
    phone.addNote({ text: 'first' });
    phone.addNote({ text: 'second' });
    const { api, waiting, release } = slowApi();
    const syncing = phone.syncJournal(api);
    await waiting;
    phone.signIn(BEN);
    release();
    await syncing;
    expect(api.putEntry).toHaveBeenCalledTimes(1);
    expect(api.journal).not.toHaveBeenCalled();
    expect(phone.entries()).toEqual([]);
  });

  test('a page that arrives after signing out and in again is not filed', async () => {
    server.write(entryOf({ text: 'old' }));
    await sync(phone);
    server.write(entryOf({ text: 'new', createdAt: new Date(NOW).toISOString() }));
    const { api, waiting, release } = slowApi();
    const syncing = phone.syncJournal(api);
    await waiting;
    phone.eraseOwnerStore();
    phone.signIn(null);
    phone.signIn(ANA);
    release();
    await syncing;
    await sync(phone);
    expect(phone.texts()).toEqual(['new', 'old']);
  });
});
