import fc from 'fast-check';
import { expect, it } from 'vitest';
import { abridged } from '../../src/sage/writers/abridge';

const bytes = (text: string) => Buffer.byteLength(text);

it('leaves a note that fits as it is', () => {
  expect(abridged('My father died in May.', 22, bytes)).toBe('My father died in May.');
});

it.each([
  ['My father died in May. ', 'Then came the forms. ', 'I miss him.'],
  ['พ่อเสียเมื่อเดือนที่แล้ว', 'แล้วก็มีเอกสาร', 'ฉันคิดถึงพ่อ'],
  ['父が五月に亡くなりました。', 'それから手続きが続きました。', '会いたいです。'],
])('keeps how a long note starts and ends: %s', (start, middle, end) => {
  const short = abridged(start + middle.repeat(40) + end, 200, bytes);
  expect(short).toMatch(new RegExp(`^${start}.* … .*${end}$`));
  expect(bytes(short)).toBeLessThanOrEqual(200);
});

it('makes any text fit, even one endless word', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'grapheme', size: 'large' }),
    fc.nat(1000).map((length) => 'á'.repeat(length)),
  );
  fc.assert(
    fc.property(texts, (text) => bytes(abridged(text, 200, bytes)) <= 200),
    { seed: 1 },
  );
});
