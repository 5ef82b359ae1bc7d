import { expect, test } from '@playwright/test';
import {
  startLocalVendors,
  type LocalVendors,
} from '../server/tests/support/vendors/local-vendors';
import { newEmail, phoneOf, type Phone } from './support/phone';
import { freePort, startDemoServer, type DemoServer } from './support/server';

let vendors: LocalVendors;
let server: DemoServer;
let phone: Phone;

test.beforeAll(async () => {
  const PORT = String(await freePort());
  vendors = await startLocalVendors(`http://127.0.0.1:${PORT}`);
  server = await startDemoServer({ PORT, ...vendors.env });
});

test.afterAll(async () => {
  await server.stop();
  await vendors.close();
});

test.beforeEach(async ({ page }) => {
  phone = phoneOf(page, server);
  await phone.begin();
  await phone.tab('Profile');
  await phone.tap(phone.t.common.signIn);
});

async function answerPopup(provider: 'apple' | 'google', email: string, name: string) {
  const opening = phone.page.waitForEvent('popup');
  await phone.tap(phone.t.signIn[provider]);
  const popup = await opening;
  await popup.getByLabel('Email').fill(email);
  const closing = popup.waitForEvent('close');
  await popup.getByRole('button', { name }).click({ noWaitAfter: true });
  await closing;
}

for (const provider of ['apple', 'google'] as const) {
  test(`${provider} signs in after a cancelled try, and leads back`, async () => {
    const email = newEmail();
    await answerPopup(provider, '', 'Cancel');
    await expect(phone.button(phone.t.signIn[provider])).toBeEnabled();
    await expect(phone.text(phone.t.errors.sign_in_failed)).toBeHidden();
    await answerPopup(provider, email, 'Continue');
    await expect(phone.text(email)).toBeVisible();
  });
}

test('a refused sign-in shows why, still on Sign-in', async () => {
  await phone.page.route('**/auth/google', (route) =>
    route.continue({
      postData: { ...route.request().postDataJSON(), nonce: 'another app asked for it' },
    }),
  );
  await answerPopup('google', newEmail(), 'Continue');
  await expect(phone.text(phone.t.errors.sign_in_failed)).toBeVisible();
  await expect(phone.field(phone.t.signIn.email)).toBeVisible();
});
