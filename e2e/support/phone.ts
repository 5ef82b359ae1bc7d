import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { GuideId } from '@daily-wisdom/core/guides';
import { LANGUAGE_DETAILS, type Language } from '@daily-wisdom/core/languages';
import type { Page } from '@playwright/test';
import type english from '../../mobile/locales/en.json';
import type { DemoServer } from './server';

export function readJson(path: string) {
  return JSON.parse(readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8'));
}

export function stringsOf(language: Language): typeof english {
  return readJson(`mobile/locales/${language}.json`);
}

export function newEmail(): string {
  return `reader-${randomUUID().slice(0, 8)}@example.com`;
}

export type Phone = ReturnType<typeof phoneOf>;

/** Drives the app as a person does: by what is on the screen, in their language. */
export function phoneOf(page: Page, server: DemoServer, language: Language = 'en') {
  const t = stringsOf(language);
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const phone = {
    page,
    t,
    button,
    tap: (name: string) => button(name).click(),
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    field: (name: string) => page.getByRole('textbox', { name }),
    passage: page.getByTestId('passage').filter({ visible: true }),
    tab: (tab: keyof typeof t.tabs) => page.getByRole('tab', { name: t.tabs[tab] }).click(),
    /** Waits until navigation has loaded behind the first sight of Today. */
    settled: () => page.getByTestId('shell').waitFor({ state: 'attached' }),

    /** A first launch, through Welcome to Today. */
    async begin(guideId: GuideId = 'buddha') {
      const guide = readJson('core/content/guides.json')[guideId].nameByLocale[language];
      await page.goto(server.url);
      await page.getByRole('radio', { name: LANGUAGE_DETAILS[language].name }).click();
      await page.getByRole('radio', { name: guide }).click();
      await phone.tap(t.welcome.begin);
      await phone.settled();
    },

    /** Fills in the Sign-in screen, which must be showing. */
    async enterCode(email: string) {
      await phone.field(t.signIn.email).fill(email);
      const code = await server.codeFor(email, () => phone.tap(t.signIn.send));
      await phone.field(t.signIn.code).fill(code);
      await phone.tap(t.signIn.continue);
      await phone.field(t.signIn.code).waitFor({ state: 'detached' });
    },

    /** Signs in from Profile, and comes back to Today. */
    async signIn(email = newEmail()) {
      await phone.tab('Profile');
      await phone.tap(t.common.signIn);
      await phone.enterCode(email);
      await phone.tab('Today');
      return email;
    },

    /** Types into Write, which must be showing, and submits. */
    async submit(text: string) {
      await phone.field(t.write.prompt).fill(text);
      await phone.tap(t.write.submit);
    },
  };
  return phone;
}
