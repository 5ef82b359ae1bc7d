import { dailyPassage } from '@daily-wisdom/core/daily-word';
import { loadPassages } from '@daily-wisdom/core/passages';
import { act, render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { CrashBoundary } from '@/app/crash-boundary';
import { Root } from '@/app/root';
import { PassageBlock } from '@/components/molecules/passage-block';
import { device$ } from '@/database/device/state';
import { queue$ } from '@/database/journal/queue';
import { weekOf } from '@/features/today/model/week';
import { showLanguage } from '@/shared/i18n/i18n';
import { launch, setAppState, signInByCode, tap } from './harness';

const wordOn = async (dateKey, guideId = 'buddha') =>
  dailyPassage(await loadPassages(guideId), dateKey).textByLocale.en;
const shown = () => screen.getByTestId('passage');
const SIX_DAYS = [1, 2, 3, 4, 5, 6].map((day) => `2027-03-0${day}`);

beforeEach(() =>
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 59, 0), advanceTimers: true }),
);
afterEach(() => jest.useRealTimers());

test('Welcome offers nine languages and six guides, and counts no guest day', async () => {
  render(<Root />);
  expect(await screen.findByRole('radio', { name: 'English' })).toBeChecked();
  expect(getLocales).toHaveBeenCalled();
  expect(screen.getAllByRole('radio')).toHaveLength(15);
  await tap(/Laozi/, 'radio');
  await tap('Español', 'radio');
  expect(await screen.findByText('Lao Tse')).toBeOnTheScreen();
  expect(device$.peek()).toMatchObject({ guideId: 'laozi', language: 'es', guestDaysUsed: [] });
});

test('the word appears with no server, and turns at midnight with no restart', async () => {
  const { api } = await launch();
  expect(shown()).toHaveTextContent(await wordOn('2027-03-10'));
  expect(api.account).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(shown()).toHaveTextContent(await wordOn('2027-03-11'));
  expect(screen.getByLabelText('This week you came on: Wednesday, Thursday')).toBeOnTheScreen();
});

test('a day that passes in the background is not counted, and the morning brings its word', async () => {
  await launch();
  await setAppState('background');
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  jest.setSystemTime(new Date(2027, 2, 12, 7));
  await setAppState('active');

  expect(shown()).toHaveTextContent(await wordOn('2027-03-12'));
  expect(device$.guestDaysUsed.peek()).toEqual(['2027-03-10', '2027-03-12']);
});

test('day seven is readable, and on the eighth nothing shows the word', async () => {
  device$.guestDaysUsed.set(SIX_DAYS);
  const { reminders } = await launch();
  expect(screen.getByText('Today is your last guest day')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(61_000));
  await act(async () => device$.guideId.set('jesus'));
  await act(async () => reminders.tap());

  expect(screen.getByText('Thank you for these seven days')).toBeOnTheScreen();
  expect(screen.queryByTestId('passage')).toBeNull();
  expect(screen.queryByRole('button', { name: /Breathe|Share|Submit/ })).toBeNull();
});

test('Save leads a guest through Sign-in, finishes, and never makes a duplicate', async () => {
  await launch();
  await tap('Save');
  await signInByCode();
  await tap('Saved');
  expect(Object.keys(queue$.peek())).toHaveLength(1);
});

test('a passage without a translation is shown in English, and says so', async () => {
  await showLanguage('es');
  const [passage] = await loadPassages('laozi');
  render(<PassageBlock passage={{ ...passage, textByLocale: { en: 'Be like water.' } }} />);
  expect(shown()).toHaveTextContent('Be like water.');
  expect(screen.getByText(/inglés/)).toBeOnTheScreen();
});

test('a screen that throws gives way to Retry', async () => {
  await showLanguage('en');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  const Fragile = () => {
    if (broken) throw new Error('broken');
    return null;
  };
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  broken = false;
  await tap('Retry');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  quiet.mockRestore();
});

test('the week starts on the day that the phone says', () => {
  expect(weekOf('2027-03-14', 1)).toEqual(
    [14, 15, 16, 17, 18, 19, 20].map((day) => `2027-03-${day}`),
  );
  expect(weekOf('2027-03-14', 2).at(-1)).toBe('2027-03-14');
});
