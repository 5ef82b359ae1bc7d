import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dailyPassage } from '@daily-wisdom/core/daily-word';
import { LANGUAGES, type Language } from '@daily-wisdom/core/languages';
import type { Passage } from '@daily-wisdom/core/passages';
import type { Browser, Page } from '@playwright/test';
import { PHONE } from './browser';
import { phoneOf, readJson, type Phone } from './phone';
import type { DemoServer } from './server';

const BACKGROUNDS = ['paper', 'dawn', 'water', 'night'] as const;

/** Each guide's passages. */
export const LIBRARY: Passage[][] = readdirSync(
  new URL('../../core/content/passages', import.meta.url),
).map((file) => readJson(`core/content/passages/${file}`));

/** A day on which the passage is its guide's word. */
function dayOf(passage: Passage): Date {
  const passages = LIBRARY.find((ofGuide) => ofGuide.includes(passage)) ?? [];
  const day = passages
    .map((_, index) => new Date(Date.UTC(2027, 0, 1 + index, 16)))
    .find((date) => dailyPassage(passages, date.toISOString().slice(0, 10)) === passage);
  if (!day) throw new Error(`${passage.id} is never the word`);
  return day;
}

/** Opens a passage's card from Today, as a guest on their first day. */
export async function openCard(
  page: Page,
  server: DemoServer,
  passage: Passage,
  language: Language,
): Promise<Phone> {
  const phone = phoneOf(page, server, language);
  await page.clock.setFixedTime(dayOf(passage));
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (device) => localStorage.setItem('device\\device', device),
    JSON.stringify({ welcomed: true, language, guideId: passage.guideId }),
  );
  await page.goto(server.url);
  await phone.tap(phone.t.today.share);
  await page.getByTestId('card-preview').waitFor();
  return phone;
}

export function choose({ page }: Phone, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Taps Share in a browser that has no share sheet, and takes the download. */
export async function exportCard(phone: Phone): Promise<Buffer> {
  const { page, t } = phone;
  const idle = phone.button(t.card.share).and(page.locator('[aria-busy="false"]'));
  const [download] = await Promise.all([page.waitForEvent('download'), idle.click()]);
  return readFile(await download.path());
}

/** Writes `card-<language>-<1 to 4>.png`: each background, with guides and passages in turn. */
export async function writeCards(
  browser: Browser,
  server: DemoServer,
  folder: string,
  languages: readonly Language[] = LANGUAGES,
): Promise<void> {
  const page = await browser.newPage(PHONE);
  for (const language of languages) {
    for (const [index, background] of BACKGROUNDS.entries()) {
      const turn = LANGUAGES.indexOf(language) * BACKGROUNDS.length + index;
      const passages = LIBRARY[(turn + Math.floor(turn / 12)) % LIBRARY.length] ?? [];
      const day = new Date(Date.UTC(2027, 0, 1 + turn)).toISOString().slice(0, 10);
      const phone = await openCard(page, server, dailyPassage(passages, day), language);
      await choose(phone, phone.t.card.backgrounds[background]);
      await writeFile(join(folder, `card-${language}-${index + 1}.png`), await exportCard(phone));
    }
  }
  await page.close();
}
