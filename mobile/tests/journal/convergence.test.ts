import fc from 'fast-check';
import { newDevice } from './device';
import { modelServer } from './model-server';

const YEAR_MS = 365 * 86_400_000;
const START = Date.parse('2027-03-01T09:00:00Z');
const PASSAGES = ['laozi-8', 'buddha-5'];

const settleDown = () => new Promise(setImmediate);
const of = (act, more = {}) => fc.record({ act: fc.constant(act), phone: fc.nat(2), ...more });
const stepArbitrary = fc.oneof(
  { weight: 2, arbitrary: of('add') },
  { weight: 1, arbitrary: of('keep', { pick: fc.nat(1) }) },
  { weight: 5, arbitrary: of('edit', { pick: fc.nat(9) }) },
  { weight: 2, arbitrary: of('remove', { pick: fc.nat(9) }) },
  { weight: 6, arbitrary: of('sync') },
  { weight: 2, arbitrary: of('syncSlowly') },
  { weight: 1, arbitrary: of('link', { link: fc.constantFrom('up', 'down', 'deaf') }) },
  { weight: 1, arbitrary: of('link', { link: fc.constant('up') }) },
  { weight: 2, arbitrary: of('dieInSync', { writes: fc.nat(9) }) },
  { weight: 1, arbitrary: of('relaunch') },
);

/** Three phones and a server, with a record of every change that a phone said it had saved. */
function world(skews) {
  let now = START;
  const server = modelServer({ now: () => (now += 1), pageSize: 3 });
  const saved = [];

  const phones = skews.map((skew) => {
    const phone = { device: newDevice(), skew, link: 'up', held: null, life: 0 };
    const over =
      (call) =>
      async (...args) => {
        const { life, device } = phone;
        if (phone.link === 'down' || device.writesLeft <= 0) throw new device.Failure('offline');
        const reply = await call(...args);
        if (phone.held) await new Promise((resolve) => phone.held.push(resolve));
        if (life !== phone.life) await new Promise(() => {});
        if (phone.link === 'deaf') throw new device.Failure('timeout');
        return reply;
      };
    const api = Object.fromEntries(Object.entries(server.api).map(([k, call]) => [k, over(call)]));
    return Object.assign(phone, { sync: () => phone.device.syncJournal(api) });
  });

  const onEntry = (device, pick, change) => {
    const entries = device.entries();
    const entry = entries[pick % entries.length];
    if (!entry) return;
    change(entry);
    saved.push({ ...device.latestVersion(entry.id), replaces: entry.text });
  };
  const acts = {
    add({ device }) {
      const text = `note ${saved.length}`;
      device.addNote({ text });
      saved.push(device.entries().find((entry) => entry.text === text));
    },
    keep({ device }, { pick }) {
      device.keepPassage(PASSAGES[pick]);
      saved.push(device.latestVersion(device.keptId(PASSAGES[pick])));
    },
    edit: ({ device }, { pick }) =>
      onEntry(device, pick, (entry) => device.editEntry(entry, { text: `edit ${saved.length}` })),
    remove: ({ device }, { pick }) => onEntry(device, pick, device.removeEntry),
    link: (phone, { link }) => (phone.link = link),
    sync(phone) {
      phone.held?.forEach((release) => release());
      phone.held = null;
      return phone.sync();
    },
    syncSlowly(phone) {
      phone.held ??= [];
      phone.sync();
    },
    async dieInSync(phone, { writes }) {
      phone.device.writesLeft = writes;
      await acts.sync(phone);
      await settleDown();
      acts.relaunch(phone);
    },
    relaunch(phone) {
      phone.life += 1;
      phone.device.launch();
    },
  };

  async function take(step) {
    now += 1000;
    const phone = phones[step.phone];
    jest.setSystemTime(now + phone.skew);
    await acts[step.act](phone, step);
    await settleDown();
  }
  return { server, phones, saved, take };
}

beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

test('three phones that edit, delete, go offline and crash end up alike, with nothing lost', () => {
  const skew = fc.constantFrom(0, 0, -YEAR_MS, YEAR_MS, -5000, 5000);
  const steps = fc.array(stepArbitrary, { minLength: 20, maxLength: 70, size: 'max' });
  const byId = (entries) => Object.fromEntries(entries.map((entry) => [entry.id, entry]));

  const converges = fc.asyncProperty(fc.tuple(skew, skew, skew), steps, async (skews, story) => {
    const { server, phones, saved, take } = world(skews);
    for (const step of story) await take(step);
    for (const phone of [0, 1, 2]) await take({ act: 'link', phone, link: 'up' });
    for (const phone of [0, 1, 2, 0, 1, 2, 0, 1, 2]) await take({ act: 'sync', phone });

    const final = byId(server.entries());
    for (const { device } of phones) {
      expect(device.unsent()).toEqual([]);
      expect(device.entries()).toHaveLength(server.entries().length);
      expect(byId(device.entries())).toEqual(final);
    }
    for (const id of new Set(saved.map((version) => version.id))) {
      const versions = saved.filter((version) => version.id === id);
      const text = final[id]?.text;
      // An entry is gone only if someone deleted it, and says only what someone wrote.
      if (text === undefined) expect(versions.map(({ deleted }) => deleted)).toContain(true);
      else expect(versions.map((version) => version.text)).toContain(text);
      // No version outlives an edit or a deletion that was made on top of it.
      if (text) expect(versions.map(({ replaces }) => replaces)).not.toContain(text);
    }
  });
  return fc.assert(converges, { seed: 7, numRuns: 60 });
});
