import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { ownerStore } from '@/database/account/state';
import { moodDays } from '@/features/journal/model/mood-days';
import { beginSession, suspendSession } from '@/shared/account/session';
import { Failure } from '@/shared/api/failure';
import { todayKey } from '@/shared/day/date';
import { goBack, isShowing } from '@/shared/navigation/navigator';
import { openGuide } from '@/shared/passages/library';
import { accountOf, launch, openApp, setAppState, signInByCode, tap, type } from '../harness';
import { entryOf, modelServer } from './model-server';

const LOCKED = 'Mood chart, search and tags come with Premium.';
const subscriber = (status) =>
  accountOf({}, { entitlement: { plan: 'monthly', status, expiresAt: null, store: 'apple' } });
const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

/** The list draws its rows once it has a size, and takes taps on them once they have theirs. */
async function layOutList() {
  const sized = (height) => ({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
  const list = await screen.findByTestId('journal-list');
  await act(async () => fireEvent(list, 'layout', sized(800)));
  const rows = await screen.findAllByTestId('journal-entry');
  const frames = rows.map((row) => {
    let frame = row;
    while (!frame.props.onLayout) frame = frame.parent;
    return frame;
  });
  await act(async () => frames.forEach((frame) => frame.props.onLayout(sized(110))));
}

async function openJournal({ entries = [], api = {}, ...rest } = {}) {
  const server = modelServer();
  for (const fields of entries) server.write(entryOf({ createdAt: daysAgo(1), ...fields }));
  const app = await launch({ signedIn: true, api: { ...server.api, ...api }, ...rest });
  await tap('Journal', 'tab');
  if (entries.length > 0) await layOutList();
  return { ...app, server };
}

async function writeNote(text) {
  await tap('+ Note');
  await type('Your note', text);
}

const saved = (server, entries) => waitFor(() => expect(server.entries()).toMatchObject(entries));

afterEach(() => onlineManager.setOnline(true));

test('a guest is asked to sign in, and then has a blank journal that leads to Today', async () => {
  await openJournal({ signedIn: false });
  await tap('Sign in');
  await signInByCode();
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  await tap('Open Today');
  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('a journal that could not be fetched is not called empty', async () => {
  const journal = () => Promise.reject(new Failure('unavailable'));
  const { api, server } = await openJournal({ api: { journal } });
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('Nothing saved yet')).toBeNull();
  api.journal.mockImplementation(server.api.journal);
  await tap('Retry');
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('it syncs on reconnecting, on return, and by itself after a failure', async () => {
  const { api, server } = await openJournal();
  await act(async () => onlineManager.setOnline(false));
  await writeNote('In the tunnel');
  await tap('Save');
  expect(screen.getByText('1 change is waiting to sync')).toBeOnTheScreen();
  api.putEntry.mockRejectedValueOnce(new Failure('unavailable'));
  await act(async () => onlineManager.setOnline(true));
  expect(api.putEntry).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(server.entries()).toHaveLength(1), { timeout: 20_000 });

  await layOutList();
  await setAppState('background');
  server.write(entryOf({ text: 'From the tablet' }));
  await setAppState('active');
  expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
});

test('a refused entry says so until an edit is accepted', async () => {
  const { api, server } = await openJournal();
  api.putEntry.mockRejectedValue(new Failure('invalid_request'));
  await writeNote('Odd');
  await tap('Save');
  await layOutList();
  await tap(/did not accept this entry/);
  await tap('Edit');
  await type('Your note', 'Even');
  api.putEntry.mockImplementation(server.api.putEntry);
  await tap('Save');
  await saved(server, [{ text: 'Even' }]);
  expect(screen.queryByText(/did not accept/)).toBeNull();
});

describe('the editor', () => {
  test('names what is wrong, keeps the text, and splits tags', async () => {
    const { server } = await openJournal({ account: subscriber('active') });
    await writeNote('  ');
    await tap('Save');
    expect(screen.getByText('Write a few words, or choose a mood.')).toBeOnTheScreen();
    await type('Your note', 'ที่'.repeat(2001));
    await type('Tags', 'x'.repeat(25));
    await tap('Save');
    expect(screen.getByText(/shorten this to 2000/)).toBeOnTheScreen();
    expect(screen.getByText(/Use up to 10 tags/)).toBeOnTheScreen();
    await type('Your note', 'ที่'.repeat(2000));
    await type('Tags', '仕事、家族');
    await tap('Save');
    await saved(server, [{ text: 'ที่'.repeat(2000), tags: ['仕事', '家族'] }]);
  });

  test('asks before any way back, and Discard leaves no draft', async () => {
    await openJournal();
    await writeNote('Half a thought');
    await tap('Back');
    await tap('Cancel');
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Half a thought');
    // The hardware key and the swipe come to the navigator as this same action.
    await act(async () => goBack());
    await tap('Discard');
    await tap('+ Note');
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('');
    await tap('Back');
    expect(isShowing('NoteEditor')).toBe(false);
  });

  test('has the draft again after a restart', async () => {
    await openJournal();
    await writeNote('Half a thought');
    screen.unmount();
    await openApp();
    await tap('Journal', 'tab');
    await tap('+ Note');
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Half a thought');
  });

  test('keeps a draft for its writer alone when the session ends', async () => {
    const { account } = await openJournal();
    await writeNote('Half a thought');
    await act(async () => suspendSession());
    expect(screen.queryByLabelText('Your note')).toBeNull();
    await act(async () => beginSession({ ...accountOf(), token: 'other' }));
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('');
    await act(async () => suspendSession());
    await act(async () => beginSession({ ...account, token: 'again' }));
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Half a thought');
  });

  test('stays open with the text when the device is full', async () => {
    const { server } = await openJournal();
    const set = jest.spyOn(ownerStore(), 'set').mockImplementation(() => {
      throw new Error('No space');
    });
    await writeNote('No room');
    await tap('Save');
    expect(screen.getAllByText(/could not be saved on the device/)).not.toEqual([]);
    set.mockRestore();
    await tap('Save');
    await saved(server, [{ text: 'No room' }]);
  });

  test('saves a new note if the entry was deleted elsewhere meanwhile', async () => {
    const { server } = await openJournal({ entries: [{ text: 'Old' }] });
    await tap(/Old/);
    await tap('Edit');
    await type('Your note', 'Old, and more');
    await setAppState('background');
    await server.api.deleteEntry(server.entries()[0].id, daysAgo(0));
    await setAppState('active');
    await tap('Save');
    await saved(server, [{ text: 'Old, and more' }]);
  });
});

test('a plain note shares as text, and a passage as a card without the note', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const [{ id: passageId }] = await openGuide('laozi');
  await openJournal({
    entries: [{ text: 'Plain words' }, { kind: 'passage', passageId, text: 'Secret words' }],
  });
  await tap(/Plain words/);
  await tap('Share');
  expect(share.mock.calls).toEqual([[{ message: 'Plain words' }]]);
  await tap('Back');
  await tap(/Secret words/);
  await tap('Share');
  expect(isShowing('ShareCard')).toBe(true);
  expect(screen.queryByText(/Secret words/)).toBeNull();
});

describe('Premium', () => {
  test('an expired subscriber reads everything, keeps tags, and is led to the Paywall', async () => {
    const entries = [{ text: 'Old', tags: ['work'], mood: 2 }];
    const { server } = await openJournal({ account: subscriber('expired'), entries });
    expect(screen.queryByTestId('mood-chart')).toBeNull();
    expect(screen.queryByLabelText('Search your journal')).toBeNull();
    await tap(/work/);
    await tap('Edit');
    expect(screen.queryByLabelText('Tags')).toBeNull();
    await type('Your note', 'New');
    await tap('Save');
    await saved(server, [{ text: 'New', tags: ['work'], mood: 2 }]);
    await tap('Back');
    await tap(LOCKED);
    expect(isShowing('Paywall')).toBe(true);
  });

  test('search covers notes, tags, answers and passages', async () => {
    const [passage] = await openGuide('laozi');
    const answer = { input: 'Third', reflection: 'Zephyr', practice: 'Quince', language: 'en' };
    const entries = [
      { text: 'First: jalapeño' },
      { text: 'Second', tags: ['Xylophone'] },
      { kind: 'answer', answer, passageId: (await openGuide('buddha'))[0].id },
      { kind: 'passage', text: 'Fourth', passageId: passage.id },
    ];
    await openJournal({ account: subscriber('grace'), entries });
    for (const [query, found] of [
      ['JALAPENO', /First/],
      ['xylo', /Second/],
      ['zephyr quince', /Third/],
      [`${passage.textByLocale.en} fourth`, /Fourth/],
    ]) {
      await type('Search your journal', query);
      await waitFor(() => expect(screen.getByTestId('journal-entry')).toHaveTextContent(found));
    }
    await type('Search your journal', 'xylo zephyr');
    expect(screen.getByText('Nothing matches that search.')).toBeOnTheScreen();
  });

  test('the chart has each of the last thirty days’ mean mood', async () => {
    const entries = [
      [0, 5],
      [0, 2],
      [3, null],
      [29, 1],
      [30, 5],
    ].map(([days, mood]) => ({ mood, createdAt: daysAgo(days) }));
    await openJournal({ account: subscriber('active'), entries });
    expect(screen.getByText('Days with a mood: 2. Average: 2.3 of 5.')).toBeOnTheScreen();
    expect(moodDays(todayKey()).map(({ mood }) => mood)).toEqual([1, ...Array(28).fill(null), 3.5]);
  });
});
