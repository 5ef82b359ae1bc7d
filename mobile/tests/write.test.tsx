import { SUPPORT_TEXT } from '@daily-wisdom/core/support';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { queue$ } from '@/database/journal/queue';
import { personal$ } from '@/database/personal/state';
import { Failure } from '@/shared/api/failure';
import { accountOf, launch, openApp, tap, type } from './harness';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const PROMPT = 'What weighs on you?';
const WORRY = 'I said something unkind and I cannot let it go.';
const spent = () => accountOf({}, { quota: { kind: 'free', left: 0 } });
const refuse = (code, facts?) => () => Promise.reject(new Failure(code, facts));
const reflectionFor = (id) => ({
  id,
  kind: 'reflection',
  guideId: 'buddha',
  language: 'en',
  reflection: 'Regret shows that you care.',
  practice: 'Write one kind line.',
  passage: 'A stored passage.',
  passageId: 'buddha-5',
  passageRef: 'v. 5',
  sample: false,
});

async function submit(text) {
  await tap('Write to your sage');
  await type(PROMPT, text);
  await tap('Submit');
}

afterEach(() => onlineManager.setOnline(true));

describe('a crisis', () => {
  test.each([
    ['a guest', {}, 'I want to die and I have nobody'],
    ['a member with no answers', { signedIn: true, account: spent() }, '죽고 싶어'],
    ['a member with answers', { signedIn: true }, 'อยากตาย'],
  ])('gives %s support at once, offline, before every gate', async (_, who, text) => {
    const { api } = await launch(who);
    await act(async () => onlineManager.setOnline(false));
    await submit(text);

    expect(screen.getByText(SUPPORT_TEXT.message.en)).toBeOnTheScreen();
    expect(api.ask).not.toHaveBeenCalled();
    await tap('Back to what I wrote');
    expect(screen.getByLabelText(PROMPT)).toHaveDisplayValue(text);
  });

  test('that only the server notices is heard even with no answers left', async () => {
    const ask = async ({ id }) => ({ id, kind: 'support' });
    await launch({ signedIn: true, account: spent(), api: { ask } });
    await submit(WORRY);
    expect(screen.getByText(SUPPORT_TEXT.message.en)).toBeOnTheScreen();
    expect(personal$.draft.text.peek()).toBe(WORRY);
  });

  test('has numbers by region, not language, that can be called and changed', async () => {
    getLocales.mockReturnValue([{ languageTag: 'en-BR', regionCode: 'BR' }]);
    await launch();
    await tap('Profile', 'tab');
    await tap('Get help now');
    await tap('Call 188');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:188');

    await tap(/Numbers for/);
    await tap('Portugal', 'radio');
    expect(screen.getByRole('button', { name: 'Call 1411' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
  });

  test('in a Plaza post is answered privately, and not posted', async () => {
    const feed = async () => ({ messages: [], postsLeft: 5 });
    const { api } = await launch({ signedIn: true, api: { feed } });
    await tap('Plaza', 'tab');
    expect(await screen.findByText('Be the first to leave a kind word.')).toBeOnTheScreen();
    await type('A kind word for a stranger', 'I want to kill myself');
    await tap('Post');
    expect(screen.getByText(SUPPORT_TEXT.message.en)).toBeOnTheScreen();
    expect(api.post).not.toHaveBeenCalled();
  });
});

test('text outside the limits is refused with its cause, and never cut', async () => {
  const { api } = await launch({ signedIn: true });
  await submit('  ที่นี่ 👨‍👩‍👧  ');
  expect(screen.getByText('4/1000')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/at least 10/);

  await type(PROMPT, '가'.repeat(1001));
  await tap('Submit');
  expect(screen.getByRole('alert')).toHaveTextContent(/1000 characters/);
  expect(screen.getByLabelText(PROMPT)).toHaveDisplayValue('가'.repeat(1001));
  expect(screen.getByLabelText(PROMPT).props.maxLength).toBeUndefined();
  expect(api.ask).not.toHaveBeenCalled();
});

test('Retry after a lost reply sends the same id, and the answer can be kept', async () => {
  const { api } = await launch({ signedIn: true, api: { ask: refuse('timeout') } });
  await tap('Write to your sage');
  await tap(/Mood 2 of 5/, 'radio');
  await type(PROMPT, WORRY);
  await tap('Submit');
  api.ask.mockImplementation(async ({ id }) => reflectionFor(id));
  await tap('Retry');

  const [[first], [second]] = api.ask.mock.calls;
  expect(second).toEqual(first);
  expect(first).toMatchObject({ input: WORRY, mood: 2, guideId: 'buddha', language: 'en' });
  expect(await screen.findByText('Regret shows that you care.')).toBeOnTheScreen();
  expect(screen.getByText('Dhammapada, verse 5')).toBeOnTheScreen();
  await tap('Save to journal');
  expect(JSON.stringify(queue$.peek())).toContain(first.id);
});

test('new words do not bury an answer whose reply was lost', async () => {
  const { api } = await launch({ signedIn: true, api: { ask: refuse('timeout') } });
  await submit(WORRY);
  await tap('Back');
  api.answer.mockImplementation(async (id) => reflectionFor(id));
  api.ask.mockImplementation(refuse('premium_required'));
  await type(PROMPT, 'Something else entirely is on my mind.');
  await tap('Submit');

  expect(personal$.lastAnswer.peek()).toMatchObject({ input: WORRY });
  expect(personal$.draft.text.peek()).toBe('Something else entirely is on my mind.');
});

test('with no answers left it says so first, and the draft survives the Paywall and a relaunch', async () => {
  await launch({ signedIn: true, account: spent(), api: { ask: refuse('premium_required') } });
  await tap('Write to your sage');
  expect(screen.getByText(/No answers left/)).toBeOnTheScreen();
  await type(PROMPT, WORRY);
  await tap('Submit');
  expect(await screen.findByText('$4.99 a month')).toBeOnTheScreen();

  screen.unmount();
  await openApp();
  await tap('Write to your sage');
  await tap('Keep as a note');
  expect(JSON.stringify(queue$.peek())).toContain(WORRY);
});

test('a subscriber at a cap learns which and until when, and never sees the Paywall', async () => {
  const resetsAt = new Date(2027, 3, 1).toISOString();
  const quota = { kind: 'premium', day: { left: 9, resetsAt }, month: { left: 1, resetsAt } };
  const api = { ask: refuse('monthly_limit', { resetsAt }) };
  await launch({ signedIn: true, account: accountOf({}, { quota }), api });
  await submit(WORRY);
  expect(screen.getByRole('alert')).toHaveTextContent(
    /Monthly limit reached\. It resets on April 1/,
  );
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
});
