import { randomUUID } from 'node:crypto';
import { REFLECTION, startModel } from './support/model';
import { readJson } from './support/phone';
import { startDemoServer } from './support/server';
import { test as base, expect } from './support/test';

const WORRY = 'Work was too much today and I snapped at a friend.';

const test = base.extend<object, { model: Awaited<ReturnType<typeof startModel>> }>({
  model: [
    async ({}, provide) => {
      const model = await startModel();
      await provide(model);
      model.stop();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ model }, provide) => {
      const server = await startDemoServer({ SAGE: model.url });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

test.beforeEach(async ({ phone, model }) => {
  Object.assign(model, { status: 200, gate: Promise.resolve() });
  await phone.begin();
});

test('acceptance 2: the free answer is used once', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.tap(t.today.write);
  await expect(phone.text('1 free answer left')).toBeVisible();
  expect(WORRY).toHaveLength(50);
  await phone.submit(WORRY);

  await expect(phone.text(REFLECTION)).toBeVisible();
  await expect(phone.page.getByTestId('practice')).toContainText('five minutes');
  await expect(phone.text(t.answer.disclaimer)).toBeVisible();
  const shown = await phone.passage.innerText();
  const stored = readJson('core/content/passages/buddha.json').find(
    (passage) => passage.textByLocale.en === shown,
  );
  const verse = stored.sourceRef.replace('v. ', '').replace('-', '–');
  await expect(phone.text(`Dhammapada, verse ${verse}`)).toBeVisible();

  await phone.tap(t.common.back);
  await expect(phone.text(t.today.enough)).toBeVisible();
  await phone.tap(t.today.write);
  await expect(phone.text(t.write.none)).toBeVisible();
  await phone.submit('And now I cannot sleep for thinking about it.');
  await expect(phone.text('Up to 30 answers a day and 300 a month')).toBeVisible();

  await phone.tap(t.paywall.buy);
  await expect(phone.field(t.write.prompt)).toHaveValue(/cannot sleep/);
  await expect(phone.text(/\d+ today \/ \d+ this month/)).toBeVisible();
});

test('acceptance 3: the daily premium cap', async ({ phone, server, model }) => {
  const call = await server.member(await phone.signIn());
  await call('POST', '/demo/entitlement', { plan: 'monthly', status: 'active' });
  for (let count = 0; count < 30; count += 1) {
    const request = { guideId: 'buddha', input: WORRY, mood: null, language: 'en' };
    await call('POST', '/answers', { ...request, id: randomUUID() });
  }
  await phone.page.reload();
  await phone.tap(phone.t.today.write);
  await expect(phone.text('0 today / 270 this month')).toBeVisible();
  const calls = model.calls;

  await phone.submit(WORRY);

  await expect(phone.text(/Daily limit reached\. It resets on/)).toBeVisible();
  await expect(phone.field(phone.t.write.prompt)).toHaveValue(WORRY);
  expect(model.calls).toBe(calls);
});

test('acceptance 4: a failed answer uses no quota', async ({ phone, server, model }) => {
  const { t } = phone;
  const call = await server.member(await phone.signIn());
  model.status = 500;
  await phone.tap(t.today.write);
  await phone.submit(WORRY);

  await expect(phone.button(t.common.retry)).toBeVisible();
  expect((await call('GET', '/me')).quota).toEqual({ kind: 'free', left: 1 });

  model.status = 200;
  await phone.tap(t.common.retry);
  await expect(phone.text(REFLECTION)).toBeVisible();
});

test('an answer written while the app was closed is there at the next launch', async ({
  phone,
  model,
}) => {
  const { t } = phone;
  await phone.signIn();
  let release = () => {};
  model.gate = new Promise((resolve) => (release = resolve));
  const calls = model.calls;
  await phone.tap(t.today.write);
  await phone.submit(WORRY);
  await expect.poll(() => model.calls).toBe(calls + 1);

  await phone.page.reload();
  release();

  await phone.tap(t.today.readAnswer);
  await expect(phone.text(REFLECTION)).toBeVisible();
  expect(model.calls).toBe(calls + 1);
});

test('a guest who submits signs in, and is then answered', async ({ phone }) => {
  await phone.tap(phone.t.today.write);
  await phone.submit(WORRY);
  await phone.enterCode('first-time@example.com');
  await expect(phone.text(REFLECTION)).toBeVisible();
  await expect(phone.text(WORRY)).toBeVisible();
});

test('a guest in crisis, offline, gets numbers at once and keeps their text', async ({ phone }) => {
  await phone.page.context().setOffline(true);
  await phone.tap(phone.t.today.write);
  await phone.submit('죽고 싶어');
  await expect(phone.button('Call 988')).toBeVisible();
  await phone.page.goBack();
  await expect(phone.field(phone.t.write.prompt)).toHaveValue('죽고 싶어');
});
