import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import { queue$ } from '@/database/journal/queue';
import { fullnessAt, momentAt, SESSION_MINUTES, sessionMs } from '@/features/breathe/model/rhythm';
import { launch, setAppState, tap } from './harness';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: {},
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// Under reduced motion the circle is still, and everything else must guide as well as ever.
jest.mock('react-native-reanimated/src/hook/useReducedMotion', () => ({
  useReducedMotion: () => true,
}));

const pass = (ms) => act(async () => void jest.advanceTimersByTime(ms));

async function begin() {
  await launch({ signedIn: true });
  await tap('Breathe');
  // React's own scheduling stays real; only the session's clock and ticks are ours to move.
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'requestAnimationFrame'],
  });
  jest.clearAllMocks();
  await tap('Begin');
}

afterEach(() => jest.useRealTimers());

test.each(SESSION_MINUTES)('%i minutes end on a whole exhale', (minutes) => {
  const total = sessionMs(minutes);
  expect(total - minutes * 60_000).toBeGreaterThanOrEqual(0);
  expect(total - minutes * 60_000).toBeLessThan(14_000);
  expect(momentAt(total - 1)).toMatchObject({ phase: 'out', secondsLeft: 1 });
  expect([0, 4000, 8000, total].map(fullnessAt)).toEqual([0, 1, 1, 0]);
});

test('each turn has its words, a haptic and an announcement, and the screen stays awake', async () => {
  await begin();
  await pass(4000);
  await pass(4000);
  await pass(6000);
  const announced = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(announced).toEqual(['Breathe in', 'Hold', 'Breathe out', 'Breathe in']);
  expect(impactAsync).toHaveBeenCalledTimes(4);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

test('it follows the clock when ticks are dropped', async () => {
  await begin();
  const now = performance.now.bind(performance);
  jest.spyOn(performance, 'now').mockImplementation(() => now() + 36_000);
  await pass(1000);
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  expect(screen.getByText('Breath 3 of 5')).toBeOnTheScreen();
});

test('leaving the app pauses it; it ends with a note, and Today says that it is enough', async () => {
  await begin();
  await pass(5000);
  await setAppState('background');
  await pass(120_000);
  await setAppState('active');
  expect(deactivateKeepAwake).toHaveBeenCalled();

  await tap('Resume');
  expect(screen.getByText('Hold')).toBeOnTheScreen();
  await pass(65_000);
  await tap('Save as journal note');

  expect(JSON.stringify(queue$.peek())).toContain('I breathed with this passage for 1 minute.');
  expect(screen.getByRole('button', { name: 'Write to your sage' })).toBeOnTheScreen();
  expect(screen.getByText('That is enough for today.')).toBeOnTheScreen();
});
