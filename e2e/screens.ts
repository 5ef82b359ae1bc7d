// npm run screens -- DIR [LANGUAGE...]: pictures of every screen in light and dark, and the cards.
import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { LANGUAGE_DETAILS, LANGUAGES } from '@daily-wisdom/core/languages';
import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from './support/browser';
import { writeCards } from './support/cards';
import { phoneOf } from './support/phone';
import { startDemoServer } from './support/server';
import { tour } from './support/tour';

const REGIONS = {
  ko: 'KR',
  en: 'US',
  ja: 'JP',
  zh: 'CN',
  es: 'MX',
  pt: 'BR',
  hi: 'IN',
  th: 'TH',
  vi: 'VN',
};
const [name = 'screens', ...asked] = process.argv.slice(2);
const folder = resolve(process.env.INIT_CWD ?? '', name);
const languages = LANGUAGES.filter((language) => asked.length === 0 || asked.includes(language));

await mkdir(folder, { recursive: true });
const server = await startDemoServer({ SAGE: process.env.SAGE ?? 'stand-in' });
const browser = await chromium.launch(launchOptions);
try {
  for (const language of languages) {
    const page = await browser.newPage({ ...PHONE, locale: `${language}-${REGIONS[language]}` });
    await tour(phoneOf(page, server, language), server, language, async (screen) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(300);
        await page.screenshot({ path: join(folder, `${screen}-${language}-${colorScheme}.png`) });
      }
    });
    await page.close();
    console.log(LANGUAGE_DETAILS[language].name);
  }
  await writeCards(browser, server, folder, languages);
} finally {
  await browser.close();
  await server.stop();
}
