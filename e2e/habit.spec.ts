import { dailyPassage } from '@daily-wisdom/core/daily-word';
import type { Route } from '@playwright/test';
import { phoneOf, readJson, stringsOf } from './support/phone';
import { expect, test } from './support/test';

test('acceptance 1: guest access lapses after seven days', async ({ phone }) => {
  const { page, t } = phone;
  const morningOf = (day: number) => new Date(Date.UTC(2027, 2, day, 14));
  await page.clock.setFixedTime(morningOf(1));
  await phone.begin();
  await expect(phone.text('6 guest days left after today')).toBeVisible();
  for (const day of [1, 2, 5, 6, 10, 11, 20]) {
    await page.clock.setFixedTime(morningOf(day));
    await page.reload();
    await expect(phone.passage).toBeVisible();
    await phone.settled();
  }
  await expect(phone.text(t.today.lastGuestDay)).toBeVisible();

  await page.clock.setFixedTime(morningOf(21));
  await page.goto(new URL('/reminder', page.url()).href);
  await phone.settled();

  await expect(phone.text(t.today.wallTitle)).toBeVisible();
  await expect(page.getByTestId('passage')).toHaveCount(0);
  await expect(phone.field(t.write.prompt)).toHaveCount(0);
  await phone.tap(t.common.signIn);
  await phone.enterCode('eighth-day@example.com');
  await expect(phone.passage).toBeVisible();
});

test('acceptance 5: a reminder opens Today, then Write with the word', async ({
  phone,
  server,
}) => {
  const { page, t } = phone;
  await phone.begin('laozi');
  const call = await server.member(await phone.signIn());
  const word = await phone.passage.innerText();
  await phone.tap(t.reminder.yes);
  await phone.tab('Profile');
  await expect(page.getByRole('switch', { name: t.reminder.title })).toBeChecked();
  await expect(page.getByLabel(t.reminder.time, { exact: true })).toHaveValue('07:00');
  await page.getByLabel(t.reminder.time, { exact: true }).fill('06:30');
  await expect
    .poll(async () => (await call('GET', '/me')).user)
    .toMatchObject({ reminderOn: true, reminderTime: '06:30', timezone: 'America/New_York' });

  // The link that a tap on the notification follows, here from a cold start.
  await page.goto(`${server.url}/reminder`);

  expect(await phone.field(t.write.prompt).inputValue()).toContain(word.slice(0, 55));
  await phone.tap(t.common.back);
  await expect(phone.passage).toHaveText(word);
  await page.reload();
  await phone.settled();
  await expect(phone.passage).toHaveText(word);
  await expect(phone.field(t.write.prompt)).toHaveCount(0);
});

test('acceptance 11: the interface and the next answer follow the language', async ({
  phone,
  anotherPhone,
}) => {
  const { page } = phone;
  const thai = stringsOf('th');
  await phone.begin();
  const email = await phone.signIn();
  await phone.tab('Profile');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'ไทย' }).click();

  await phone.tap(thai.common.back);
  await page.getByRole('tab', { name: thai.tabs.Today }).click();
  await phone.tap(thai.today.write);
  await phone.field(thai.write.prompt).fill('วันนี้เหนื่อยกับงานมาก ไม่รู้จะเริ่มตรงไหนดี');
  await phone.tap(thai.write.submit);

  const onlyThai = /^[\p{Script=Thai}\s\p{P}]+$/u;
  await expect(page.getByTestId('reflection')).toHaveText(onlyThai);
  await expect(page.getByTestId('practice')).toHaveText(onlyThai);
  await expect(phone.passage).toHaveText(onlyThai);
  await expect(phone.text(thai.answer.sample)).toBeVisible();

  const second = await anotherPhone();
  await second.begin();
  await second.tab('Profile');
  await second.tap('Sign in');
  await second.enterCode(email);
  await expect(second.page.getByRole('tab', { name: thai.tabs.Journal })).toBeVisible();
});

test('a launch fetches one guide, one language and one font before the word shows', async ({
  phone,
}) => {
  await phone.begin('krishna');
  const fetched: string[] = [];
  await phone.page.route('**/shell-*.js', (route) =>
    route.fulfill({ body: '', status: 204 }).then(() => {}),
  );
  phone.page.removeAllListeners('pageerror');
  phone.page.on('request', (request) => fetched.push(request.url()));
  await phone.page.reload();
  await expect(phone.passage).toBeVisible();
  const named = (pattern: RegExp) => fetched.flatMap((url) => url.match(pattern)?.[1] ?? []);
  expect(named(/\/(buddha|laozi|confucius|marcus-aurelius|krishna|jesus)-/)).toEqual(['krishna']);
  expect(named(/\/(ko|en|ja|zh|es|pt|hi|th|vi)-/)).toEqual(['en']);
  expect(named(/\/(\w+)\.\w+\.ttf/)).toEqual(['latin']);
});

test('the first script holds no list or animation, and nothing moves when the rest arrives', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.begin('krishna');
  const first = await page.request.get(
    await page.locator('script[defer]').evaluate((tag) => tag.src),
  );
  const script = await first.text();
  expect(script.split('\n', 1)).toEqual(['//# allFunctionsCalledOnLoad']);
  expect(script.match(/onEndReachedThreshold|useNativeDriver/)?.[0]).toBeUndefined();

  const shell = new Promise<Route>((hold) => void page.route('**/shell-*.js', hold));
  await page.reload();
  await expect(phone.passage).toBeVisible();
  const firstSight = await page.screenshot();
  await (await shell).continue();
  await phone.settled();
  await expect.poll(async () => firstSight.equals(await page.screenshot())).toBe(true);
});

test('the longest passages fill Today with nothing to scroll on to', async ({ page, server }) => {
  const passages = readJson('core/content/passages/marcus-aurelius.json');
  const dates = passages.map((_, day) => new Date(Date.UTC(2027, 0, 1 + day, 17)));
  for (const language of ['en', 'ja', 'hi', 'th'] as const) {
    const textOn = (date) =>
      dailyPassage(passages, date.toISOString().slice(0, 10)).textByLocale[language];
    const longest = dates.toSorted((a, b) => textOn(b).length - textOn(a).length)[0];
    await page.clock.setFixedTime(longest);
    const phone = phoneOf(page, server, language);
    await phone.begin('marcus-aurelius');
    await expect(phone.passage).toHaveText(textOn(longest));
    const overflow = await page
      .locator('[role=main] > :last-child')
      .evaluate((body) => body.scrollHeight - body.clientHeight);
    expect.soft(overflow, language).toBe(0);
    await page.evaluate(() => localStorage.clear());
  }
});

test('signing out in one browser tab signs out the other', async ({ phone, server }) => {
  await phone.begin();
  await phone.signIn();
  const other = phoneOf(await phone.page.context().newPage(), server);
  await other.page.goto(server.url);
  await other.tab('Profile');
  await other.tap(other.t.profile.signOut);
  await other.page
    .getByRole('dialog')
    .getByRole('button', { name: other.t.profile.signOut })
    .click();
  await expect(phone.text(/guest days? left/)).toBeVisible();
});

test('the breathing circle swells as the breath comes in', async ({ phone }) => {
  await phone.begin();
  await phone.tap(phone.t.today.breathe);
  const width = async () => (await phone.page.getByTestId('breath-circle').boundingBox())!.width;
  const empty = await width();
  await phone.tap(phone.t.breathe.begin);
  await expect.poll(width).toBeGreaterThan(empty * 1.8);
});
