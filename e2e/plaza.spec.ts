import { newEmail } from './support/phone';
import { expect, test } from './support/test';

test.beforeEach(({ phone }) => phone.begin());

test('acceptance 8: the Plaza length limit', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.tab('Plaza');
  await phone.field(t.plaza.label).fill('a'.repeat(141));
  await expect(phone.text('141/140')).toBeVisible();
  await expect(phone.button(t.plaza.post)).toBeDisabled();

  await phone.field(t.plaza.label).fill('Write to me at someone@example.com');
  await phone.tap(t.plaza.post);
  await expect(phone.text(t.errors.contact_details)).toBeVisible();

  await phone.field(t.plaza.label).fill('<b>May your evening be gentle.</b>');
  await phone.tap(t.plaza.post);
  await expect(phone.page.getByRole('listitem').first()).toContainText('<b>May your evening');
  await expect(phone.text('4 posts left today')).toBeVisible();

  await phone.field(t.plaza.label).fill('One more kind word.');
  await phone.page.context().setOffline(true);
  await expect(phone.text(t.plaza.offline)).toBeVisible();
  await expect(phone.button(t.plaza.post)).toBeDisabled();
});

test('acceptance 9: warmth once per user', async ({ phone, server }) => {
  const author = await server.member(newEmail());
  const { id, text } = await author('POST', '/plaza', {
    text: 'May tomorrow be a little lighter.',
  });
  await phone.signIn();
  await phone.tab('Plaza');
  const row = phone.page.getByRole('listitem').filter({ hasText: text });
  const warmth = row.getByRole('button', { name: /warmth/i });
  await expect(warmth).toHaveText('0');

  await warmth.click();
  await warmth.click();

  await expect(warmth).toHaveText('1');
  const stored = async () => (await author('GET', '/plaza')).messages.find((one) => one.id === id);
  await expect.poll(stored).toMatchObject({ warmthCount: 1 });
});

test('acceptance 10: three reports hide a message', async ({ phone, server }) => {
  const { page, t } = phone;
  const author = await server.member(newEmail());
  const { id, text } = await author('POST', '/plaza', { text: 'Nobody asked for your opinion.' });
  for (const email of [newEmail(), newEmail()]) {
    await (
      await server.member(email)
    )('POST', `/plaza/${id}/report`, { reason: 'unkind' });
  }
  const feed = async () => (await author('GET', '/plaza')).messages.map((message) => message.id);
  expect(await feed()).toContain(id);
  const email = await phone.signIn();
  await phone.tab('Plaza');
  const row = page.getByRole('listitem').filter({ hasText: text });

  await row.getByRole('button', { name: t.plaza.report }).click();
  await phone.tap(t.plaza.reasons.unkind);

  await expect(row).toHaveCount(0);
  expect(await feed()).not.toContain(id);
  await server.makeModerator(email);
  await page.reload();
  await phone.tab('Profile');
  await phone.tap(t.moderation.title);
  const queued = page.getByTestId('reported').filter({ hasText: text });
  await expect(queued).toContainText('3 reports');
  await queued.getByRole('button', { name: t.moderation.dismiss }).click();
  await expect(queued).toHaveCount(0);
  expect(await feed()).toContain(id);
});
