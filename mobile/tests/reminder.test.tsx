import { dailyPassage, localDateKey } from '@daily-wisdom/core/daily-word';
import { loadPassages } from '@daily-wisdom/core/passages';
import { quoteOf } from '@daily-wisdom/core/quote';
import { act, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { personal$ } from '@/database/personal/state';
import { changeSettings } from '@/shared/account/session';
import { localReminders } from '@/shared/reminders/local-reminders';
import { accountOf, launch, openApp, setAppState, signInByCode, tap } from './harness';

const PROMPT = 'What weighs on you?';
const theSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });
const withReminder = (reminders = localReminders('granted')) =>
  launch({ signedIn: true, account: accountOf({ reminderOn: true }), reminders });
const quoteFor = async (date) =>
  quoteOf(dailyPassage(await loadPassages('buddha'), localDateKey(date)).textByLocale.en, 'en');

test('Today offers it once, and permission is asked only on a yes', async () => {
  const { reminders } = await launch({ signedIn: true });
  await tap('No, thanks');
  screen.unmount();
  await openApp();
  expect(screen.queryByRole('button', { name: 'Yes, remind me' })).toBeNull();
  expect(reminders.system.permission).toBe('unasked');
});

test('the switch leads a guest through Sign-in, and then sets 07:00', async () => {
  const { reminders, account } = await launch();
  await tap('Profile', 'tab');
  await tap('Daily reminder', 'switch');
  await signInByCode();
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  expect(reminders.pending).toMatchObject({
    time: '07:00',
    body: expect.stringContaining('Buddha'),
  });
  expect(account.user.reminderOn).toBe(true);
});

test('after many changes, what is pending has the last time, language and guide', async () => {
  const { reminders, account } = await withReminder();
  for (let minute = 10; minute < 20; minute += 1) {
    await act(async () => changeSettings({ reminderTime: `06:${minute}` }));
  }
  await act(async () => changeSettings({ language: 'es', guideId: 'laozi' }));
  expect(reminders.pending).toMatchObject({
    time: '06:19',
    body: expect.stringContaining('Lao Tse'),
  });
  expect(account.user).toMatchObject({ reminderTime: '06:19', language: 'es', guideId: 'laozi' });
});

test('after a flight the saved zone follows the phone, and the time stays', async () => {
  const { reminders, account } = await withReminder();
  await setAppState('background');
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  await setAppState('active');
  await act(async () => {});
  expect(account.user.timezone).toBe('Asia/Tokyo');
  expect(reminders.pending).toMatchObject({ time: '07:00', timezone: 'Asia/Tokyo' });
});

test('a refusal leaves it off, with a way to the settings', async () => {
  const { reminders, account } = await launch({ signedIn: true });
  reminders.system.answer = 'denied';
  await tap('Profile', 'tab');
  await tap('Daily reminder', 'switch');
  expect(await screen.findByText('Enable in settings')).toBeOnTheScreen();
  expect(theSwitch()).not.toBeChecked();
  expect(account.user.reminderOn).toBe(false);
});

test('permission that is withdrawn later is noticed on return', async () => {
  const { reminders } = await withReminder();
  await tap('Profile', 'tab');
  await setAppState('background');
  reminders.system.permission = 'denied';
  await setAppState('active');
  expect(await screen.findByText('Enable in settings')).toBeOnTheScreen();
  expect(theSwitch()).not.toBeChecked();
  expect(reminders.pending).toBeNull();
});

test('a new phone restores it from the account, and sign-out cancels it', async () => {
  const { reminders } = await withReminder(localReminders('unasked'));
  await tap('Profile', 'tab');
  await screen.findByRole('switch', { checked: true });
  expect(reminders.pending).not.toBeNull();
  await tap('Sign out');
  await tap('Sign out');
  expect(reminders.pending).toBeNull();
});

test('a tap that launches the app waits for navigation, and Back leads to Today', async () => {
  const reminders = localReminders('granted');
  const { onTap } = reminders;
  reminders.onTap = (handler) => {
    const stop = onTap(handler);
    reminders.tap();
    return stop;
  };
  await withReminder(reminders);
  expect(await screen.findByLabelText(PROMPT)).toHaveDisplayValue(
    `${await quoteFor(new Date())}\n\n`,
  );
  await tap('Back');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a tap swaps yesterday’s quote for today’s, keeps the draft, and the quote can go', async () => {
  const { reminders } = await withReminder();
  const yesterdays = await quoteFor(new Date(Date.now() - 86_400_000));
  await act(async () => personal$.draft.text.set(`${yesterdays}\n\nHalf a thought`));
  await tap('Journal', 'tab');
  await act(async () => reminders.tap());
  expect(personal$.draft.text.peek()).toBe(`${await quoteFor(new Date())}\n\nHalf a thought`);
  await tap('Remove the quote');
  expect(screen.getByLabelText(PROMPT)).toHaveDisplayValue('Half a thought');
});
