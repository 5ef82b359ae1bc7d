import fc from 'fast-check';
import { searchWords } from '@/database/journal/word-index';
import { parseTags } from '@/features/journal/model/tags';
import { newDevice } from './device';
import { entryOf } from './model-server';

const hour = (n) => new Date(Date.UTC(2026, 0, 1, n)).toISOString();
const termsOf = (query) => searchWords(query).map((word) => ({ word, passageIds: new Set() }));

function finds(text, query) {
  const device = newDevice();
  device.fileEntries([entryOf({ text: 'Something else' }), entryOf({ text })]);
  return device.entries(termsOf(query)).map((entry) => entry.text);
}

test.each([
  ['A long WALK home', 'walk'],
  ['I don’t know', "don't"],
  ['calm morning', 'ＣＡＬＭ'],
  ['rain, then sun', ' sun  rain '],
  ['Mañana será mejor', 'manana sera'],
  ['O coração pesa', 'CORACAO'],
  ['Đường về nhà', 'duong ve'],
  ['Đường về nhà'.normalize('NFD'), 'đường'],
  ['今日はコーヒーを飲んだ', 'こーひー'],
  ['がんばった', 'ｶﾞﾝﾊﾞ'],
  ['今天心情很平静。', '平静'],
  ['今天心情很平静。', '心'],
  ['오늘은 마음이 편했다', '마음'],
  ['오늘은 마음이 편했다'.normalize('NFD'), '마음'],
  ['วันนี้ทำงานเหนื่อยมาก', 'ทำงาน'],
  ['นอนตอน ๑๐ โมง', '10'],
  ['ज़िंदगी अच्छी है', 'जिंदगी'],
  ['माँ से बात की', 'मां'],
  ['A good day ☀️', '☀'],
  ['(a.*b) [c]', '(a.*b'],
])('“%s” is found by “%s”', (text, query) => {
  expect(finds(text, query)).toEqual([text]);
});

test.each([
  ['rain, then sun', 'rain snow'],
  ['ข้าว', 'ขาว'],
  ['かき', 'かぎ'],
  ['दिल', 'दल'],
  ['한강', '하'],
])('“%s” is not found by “%s”', (text, query) => {
  expect(finds(text, query)).toEqual([]);
});

test('whatever the order of arrival, a listing equals a plain filter and sort', () => {
  const word = fc.constantFrom('rain', 'train', 'sun', 'tea', '平静');
  const version = fc.record({
    n: fc.nat(260),
    at: fc.nat(400),
    words: fc.array(word, { maxLength: 3 }),
    deleted: fc.constantFrom(false, false, false, true),
  });
  const versions = fc.array(version, { minLength: 200, maxLength: 400 });
  const listed = fc.property(versions, fc.array(word, { maxLength: 2 }), (story, query) => {
    const entries = story.map(({ n, at, words, deleted }) =>
      entryOf({ id: `${n}`.padEnd(4, '-'), createdAt: hour(at), text: words.join(' '), deleted }),
    );
    const device = newDevice();
    device.fileEntries(entries.slice(0, 120));
    device.fileEntries(entries.slice(120, -10));
    entries.slice(-10).forEach(device.enqueue);
    const key = ({ createdAt, id }) => createdAt + id;
    const expected = [...new Map(entries.map((entry) => [entry.id, entry])).values()]
      .filter(({ deleted, text }) => !deleted && query.every((term) => text.includes(term)))
      .sort((a, b) => (key(a) < key(b) ? 1 : -1));
    expect(device.entries(termsOf(query.join(' ')))).toEqual(expected);
  });
  fc.assert(listed, { seed: 7, numRuns: 20 });
});

test('a long journal is not parsed to fill a screen, find a rare word or look an entry up', () => {
  const device = newDevice();
  const entries = Array.from({ length: 1000 }, (_, n) =>
    entryOf({ text: n === 3 ? 'lighthouse' : 'an ordinary day', createdAt: hour(n) }),
  );
  device.fileEntries(entries);
  const pagesRead = (read, expected) => {
    device.reads = [];
    expect(read()).toEqual(expected);
    return device.reads.filter((key) => key.startsWith('journal-page-')).length;
  };
  const screenful = () => device.newestWhile((_, count) => count < 20);
  expect(pagesRead(screenful, entries.slice(-20).reverse())).toBe(1);
  expect(pagesRead(() => device.entries(termsOf('lighthouse')), [entries[3]])).toBe(1);
  expect(pagesRead(() => device.liveEntry(entries[500].id), entries[500])).toBe(1);
  expect(pagesRead(() => device.liveEntry(device.keptId('laozi-8')), undefined)).toBe(0);
});

test.each([
  ['work, family,rest', ['work', 'family', 'rest']],
  ['仕事、家族，休み；朝､夜', ['仕事', '家族', '休み', '朝', '夜']],
  ['#work #deep rest, C#', ['work', 'deep rest', 'C#']],
  [' Work ,, work, ＷＯＲＫ ,', ['Work']],
  ['  ', []],
])('the tags in “%s”', (line, tags) => {
  expect(parseTags(line)).toEqual(tags);
});
