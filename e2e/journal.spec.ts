import { randomUUID } from 'node:crypto';
import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { newEmail, type Phone } from './support/phone';
import { expect, test } from './support/test';

const NOTE = 'The walk home was quiet.';

const rows = (phone: Phone) => phone.page.getByTestId('journal-entry').filter({ visible: true });

async function openJournal(phone: Phone, email: string) {
  await phone.begin();
  await phone.signIn(email);
  await phone.tab('Journal');
}

async function startNote(phone: Phone, text: string) {
  await phone.tap(phone.t.journal.add);
  await phone.field(phone.t.journal.noteLabel).fill(text);
}

async function deleteFirstEntry(phone: Phone) {
  const name = phone.t.journal.delete;
  await rows(phone).first().click();
  await phone.tap(name);
  await phone.page.getByRole('dialog').getByRole('button', { name }).click();
}

function noteOf(text: string, daysAgo = 0) {
  const createdAt = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
  return { kind: 'note', text, createdAt, updatedAt: createdAt };
}

test('acceptance 6: an offline note syncs later', async ({ phone, anotherPhone, server }) => {
  const { t, page } = phone;
  const email = newEmail();
  const member = await server.member(email);
  const second = await anotherPhone();
  await openJournal(second, email);
  await second.tab('Today');
  await openJournal(phone, email);
  await expect(phone.text(t.journal.blankTitle)).toBeVisible();

  await page.context().setOffline(true);
  await startNote(phone, NOTE);
  await page.getByRole('radio', { name: 'Mood 4 of 5' }).click();
  await phone.tap(t.journal.save);
  await expect(rows(phone)).toContainText(NOTE);
  const waiting = phone.text('1 change is waiting to sync');
  await expect(waiting).toBeVisible();
  expect((await member('GET', '/journal')).entries).toEqual([]);

  await page.context().setOffline(false);
  await expect(waiting).toBeHidden();
  await expect
    .poll(async () => (await member('GET', '/journal')).entries)
    .toMatchObject([{ text: NOTE, mood: 4 }]);
  await second.tab('Journal');
  await expect(rows(second)).toContainText(NOTE);
  await expect(rows(second)).toContainText(t.mood[4]);
});

test('acceptance 7: a deleted entry is gone after sync', async ({
  phone,
  anotherPhone,
  server,
}) => {
  const email = newEmail();
  const member = await server.member(email);
  await member('PUT', `/journal/${randomUUID()}`, noteOf(NOTE));
  const second = await anotherPhone();
  await openJournal(second, email);
  await expect(rows(second)).toContainText(NOTE);
  await second.tab('Today');
  await openJournal(phone, email);

  await deleteFirstEntry(phone);
  await expect(phone.text(phone.t.journal.blankTitle)).toBeVisible();
  await expect
    .poll(async () => (await member('GET', '/journal')).entries)
    .toMatchObject([{ deleted: true, text: '' }]);
  await second.tab('Journal');
  await expect(second.text(phone.t.journal.blankTitle)).toBeVisible();
  for (const { page } of [phone, second]) {
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(NOTE);
  }
});

test('an answer saved and deleted offline is erased on the server', async ({ phone, server }) => {
  const { t, page } = phone;
  const email = newEmail();
  const member = await server.member(email);
  await phone.begin();
  await phone.signIn(email);
  await phone.tap(t.today.write);
  const answered = page.waitForResponse('**/answers');
  await phone.submit('My sister has not called back, and I keep waiting.');
  const { id } = await (await answered).json();
  await expect(phone.button(t.answer.save)).toBeVisible();

  await page.context().setOffline(true);
  await phone.tap(t.answer.save);
  await phone.tap(t.common.back);
  await phone.tab('Journal');
  await deleteFirstEntry(phone);
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await member('GET', '/journal')).entries.map((e: Entry) => e.deleted))
    .toEqual([true]);
  await expect(member('GET', `/answers/${id}`)).rejects.toThrow('404');
});

test('a half-written note outlives the browser’s Back and a reload', async ({ phone }) => {
  const { t, page } = phone;
  await openJournal(phone, newEmail());
  await startNote(phone, NOTE);
  await page.goBack();
  await expect(phone.text(t.journal.discardTitle)).toBeVisible();
  await phone.tap(t.common.cancel);

  await page.reload();
  await phone.settled();
  await phone.tab('Journal');
  await phone.tap(t.journal.add);
  await expect(phone.field(t.journal.noteLabel)).toHaveValue(NOTE);
});

test('a long journal scrolls to its first entry, and is searched', async ({ phone, server }) => {
  const email = newEmail();
  const member = await server.member(email);
  await member('POST', '/demo/entitlement', { plan: 'monthly', status: 'active' });
  for (let day = 0; day < 250; day += 1) {
    await member('PUT', `/journal/${randomUUID()}`, noteOf(`Day ${day}.`, day));
  }
  await openJournal(phone, email);
  await expect(phone.text('Day 0.')).toBeInViewport();

  const search = phone.field(phone.t.journal.search);
  await search.pressSequentially('DAY 237');
  await expect(rows(phone)).toHaveCount(1);
  await expect(phone.text('Day 237.')).toBeInViewport();
  await search.clear();

  await phone.text('Day 0.').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.text('Day 249.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 60_000 });
  expect(await rows(phone).count()).toBeLessThan(60);
});

test('a browser with no share sheet copies a note, and says so', async ({ phone }) => {
  const { t, page } = phone;
  const note = `${NOTE}\n\n<b>Two</b>  spaces`;
  await page.addInitScript('delete Navigator.prototype.share');
  await page.context().grantPermissions(['clipboard-read']);
  await openJournal(phone, newEmail());
  await startNote(phone, note);
  await phone.tap(t.journal.save);
  await rows(phone).first().click();
  await phone.tap(t.journal.share);

  await expect(phone.text(t.journal.copied)).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(note);
});
