import fc from 'fast-check';
import { piecesOf } from '@/features/share-card/model/break-points';
import { setLines } from '@/features/share-card/model/set-lines';
import { clustersOf, wordsOf } from '@/features/share-card/model/type-metrics';

const UNMEASURED = { usualAdvance: 500, advances: {}, wordLengths: {} };
const measure = (text) => text.length / 2;
/** A room for lines of so many characters at size 50. */
const roomFor = (characters) => ({ width: characters * 25, height: 700, size: 50, leading: 1.5 });
const set = (text, room, language = 'en') =>
  setLines(piecesOf(wordsOf(text, UNMEASURED), language), measure, room);

const texts = fc
  .array(fc.stringMatching(/^[a-z]{1,24}[,.;]?$/), { minLength: 1, maxLength: 60 })
  .map((words) => words.join(' '));
const rooms = fc.record({
  width: fc.integer({ min: 300, max: 900 }),
  height: fc.integer({ min: 200, max: 800 }),
  size: fc.integer({ min: 20, max: 90 }),
  leading: fc.constantFrom(1.4, 1.6, 1.8),
});

test('any text is set whole, inside any room, and no larger than wished', () => {
  fc.assert(
    fc.property(texts, rooms, (text, room) => {
      const { size, lines } = set(text, room);
      expect(lines.join(' ')).toBe(text);
      expect(size).toBeLessThanOrEqual(room.size);
      expect(Math.max(...lines.map(measure)) * size).toBeLessThanOrEqual(room.width + 1e-6);
      expect(lines.length * size * room.leading).toBeLessThanOrEqual(room.height);
    }),
    { seed: 6, numRuns: 150 },
  );
});

test('a text with room to spare keeps the size that was wished for', () => {
  expect(set('Be still.', roomFor(30))).toEqual({ size: 50, lines: ['Be still.'] });
});

test('lines are balanced, with no word left alone on the last', () => {
  const { lines } = set('rain rain rain rain rain rain rain rain', roomFor(35));
  expect(lines).toEqual(['rain rain rain rain', 'rain rain rain rain']);
});

test('a line ends at a pause rather than at the middle', () => {
  const { lines } = set('Rivers run low, mountains stand very high.', roomFor(30));
  expect(lines).toEqual(['Rivers run low,', 'mountains stand very high.']);
});

test('an article stays with its noun', () => {
  const { lines } = set('Water wears down the hardest grey stone', roomFor(26));
  expect(lines).toEqual(['Water wears down', 'the hardest grey stone']);
});

test('closing punctuation never starts a line, nor opening punctuation end one', () => {
  const phrases = fc.array(fc.stringMatching(/^「?[山川空海]{1,6}[、。]?」?$/), { minLength: 1 });
  fc.assert(
    fc.property(phrases, fc.integer({ min: 2, max: 12 }), (parts, characters) => {
      const { lines } = set(parts.join(''), roomFor(characters), 'ja');
      expect(lines.join('')).toBe(parts.join(''));
      expect(lines.filter((line) => /^[、。」]|「$/.test(line))).toEqual([]);
    }),
    { seed: 6 },
  );
});

test('the Thai repetition mark stays with its word, across a space', () => {
  const pieces = piecesOf(['ค่อย', ' ', 'ๆ', ' ', 'เดิน'], 'th');
  expect(pieces.map(({ text }) => text)).toEqual(['ค่อย ๆ', 'เดิน']);
});

test('a Devanagari conjunct is measured as one', () => {
  expect(clustersOf('श्रीकृष्ण')).toEqual(['श्री', 'कृ', 'ष्ण']);
});
