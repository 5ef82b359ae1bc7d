import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { loadAsync } from 'expo-font';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { cardChoice$ } from '@/database/card/state';
import { deviceStore } from '@/database/topic';
import { launch, tap } from '../harness';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PNG = btoa('a picture');
const FAILED = 'The card could not be shared. Please try again.';
const HIDDEN = { includeHiddenElements: true };
const print = () => screen.getByTestId('card-print', HIDDEN);
const printedLines = () => within(print()).getAllByText(/./, HIDDEN);
const layOut = () =>
  act(async () =>
    print()
      .find((view) => view.props.collapsable === false)
      .props.onLayout(),
  );

async function openCard({ laidOut = true } = {}) {
  await launch();
  const passage = screen.getByTestId('passage').props.children;
  await tap('Share');
  await screen.findByRole('radio', { name: 'Paper' });
  if (laidOut) await layOut();
  return passage;
}

function setScreen(scale, fontScale) {
  const size = { width: 390, height: 844, scale, fontScale };
  Dimensions.set({ window: size, screen: size });
}

beforeEach(() => {
  captureRef.mockReset().mockResolvedValue(PNG);
  shareAsync.mockReset().mockResolvedValue(undefined);
  cardChoice$.set({ background: 'paper', size: 'medium' });
  setScreen(2, 1);
});

test('a guest shares the word offline, as a PNG with a readable name', async () => {
  const passage = await openCard();
  const printed = printedLines().map((line) => line.props.children);
  expect(printed.join(' ')).toContain(`Daily Wisdom ${passage} BUDDHA Dhammapada, verse`);
  await tap('Share');
  const [uri, options] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/\/daily-wisdom-buddha-[\w-]+\.png$/);
  expect(options).toEqual({ mimeType: 'image/png', UTI: 'public.png' });
  expect(await new File(uri).base64()).toBe(PNG);
  expect(screen.queryByText(FAILED)).toBeNull();
});

test('a screen reader hears the passage once, and each background by name', async () => {
  const passage = await openCard();
  expect(screen.getByRole('img').props['aria-label']).toContain(`${passage}\nBuddha\nDhammapada`);
  expect(screen.queryByText('BUDDHA')).toBeNull();
  for (const name of ['Paper', 'Dawn', 'Water', 'Night']) {
    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  }
});

test.each([2, 2.75, 3])('at density %d and 200% text the picture is 1080×1350', async (density) => {
  setScreen(density, 2);
  await openCard();
  await tap('Share');
  const { width, height } = captureRef.mock.calls[0][1];
  const pixelsEach = Platform.OS === 'ios' ? density : 1;
  const box = print().find((view) => view.props.collapsable === false).props.style;
  expect([width, height].map((side) => Math.round(side * pixelsEach))).toEqual([1080, 1350]);
  expect([box.width, box.height].map((side) => Math.round(side * density))).toEqual([1080, 1350]);
  expect(printedLines().filter((line) => line.props.allowFontScaling !== false)).toEqual([]);
});

test('the choice shows at once, and is stored for next time', async () => {
  await openCard();
  const before = printedLines()[1].props.style;
  await tap('Night', 'radio');
  await tap('Large', 'radio');
  const after = printedLines()[1].props.style;
  expect(after.fontSize).toBeGreaterThan(before.fontSize);
  expect(after.color).not.toBe(before.color);
  expect(JSON.parse(deviceStore.getString('card'))).toEqual({ background: 'night', size: 'large' });
});

test('a tap at once waits for the layout and the font', async () => {
  await openCard({ laidOut: false });
  await tap('Share');
  expect(captureRef).not.toHaveBeenCalled();
  await layOut();
  expect(shareAsync).toHaveBeenCalledTimes(1);

  let fontArrives;
  loadAsync.mockReturnValueOnce(new Promise((resolve) => (fontArrives = resolve)));
  await tap('Share');
  expect(captureRef).toHaveBeenCalledTimes(1);
  await act(async () => fontArrives());
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('a double tap shares once', async () => {
  await openCard();
  const button = screen.getByRole('button', { name: 'Share' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['capture', captureRef],
  ['share sheet', shareAsync],
])('a failed %s says so, and can be retried', async (_, step) => {
  await openCard();
  step.mockRejectedValueOnce(new Error('No space'));
  await tap('Share');
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  shareAsync.mockClear();
  await tap('Share');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(FAILED)).toBeNull();
});

test('no sheet opens for someone who went back during the capture', async () => {
  await openCard();
  let captured;
  captureRef.mockReturnValueOnce(new Promise((resolve) => (captured = resolve)));
  await tap('Share');
  await tap('Back');
  await act(async () => captured(PNG));
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a share clears away cards older than a day', async () => {
  await openCard();
  const folder = new Directory(Paths.cache, 'shared-pictures');
  folder.create({ idempotent: true });
  const [old, recent] = ['old.png', 'recent.png'].map((name) => new File(folder, name));
  [old, recent].forEach((file) => file.create());
  const ages = jest.spyOn(File.prototype, 'lastModified', 'get');
  ages.mockImplementation(function () {
    return Date.now() - (this.name === 'old.png' ? 25 : 23) * 3_600_000;
  });
  await tap('Share');
  ages.mockRestore();
  expect([old.exists, recent.exists]).toEqual([false, true]);
});
