import { execFileSync } from 'node:child_process';
import { LANGUAGES } from '@daily-wisdom/core/languages';
import type { Page } from '@playwright/test';
import { PHONE } from './support/browser';
import { choose, exportCard, LIBRARY, openCard } from './support/cards';
import { expect, test } from './support/test';

const PASSAGES = LIBRARY.flat();
const longest = (language) =>
  PASSAGES.toSorted((a, b) => b.textByLocale[language].length - a.textByLocale[language].length);
const [SAMPLE] = longest('en');

const sizeOf = (png: Buffer) => [png.readUInt32BE(16), png.readUInt32BE(20)];
const letters = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

function read(png: Buffer): string {
  const env = { ...process.env, OMP_THREAD_LIMIT: '1' };
  return execFileSync('tesseract', ['-', '-', '--psm', '6'], {
    input: png,
    env,
    stdio: 'pipe',
  }).toString();
}

/** Gives the browser a share sheet, which ends each time as the next of `endings` says. */
async function addShareSheet(page: Page, ...endings: string[]): Promise<Buffer[]> {
  const shared: Buffer[] = [];
  await page.exposeFunction('received', (dataUrl: string) => {
    shared.push(Buffer.from(dataUrl.replace('data:image/png;base64,', ''), 'base64'));
    return endings.shift();
  });
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      const reader = new FileReader();
      reader.readAsDataURL(files[0]);
      await new Promise((resolve) => (reader.onload = resolve));
      const ending = await window.received(reader.result);
      if (ending) throw new DOMException('', ending);
    };
  });
  return shared;
}

/** The share of two pictures' pixels that differ plainly, at a width of 540. */
function difference(page: Page, ...pictures: Buffer[]): Promise<number> {
  return page.evaluate(
    async (encoded) => {
      const [one, other] = await Promise.all(
        encoded.map(async (png) => {
          const blob = await (await fetch(`data:image/png;base64,${png}`)).blob();
          const size = { resizeWidth: 540, resizeHeight: 675, resizeQuality: 'high' } as const;
          const pen = new OffscreenCanvas(540, 675).getContext('2d');
          pen.drawImage(await createImageBitmap(blob, size), 0, 0);
          return pen.getImageData(0, 0, 540, 675).data;
        }),
      );
      const differing = one.filter((v, at) => at % 4 === 1 && Math.abs(v - other[at]) > 96);
      return differing.length / (540 * 675);
    },
    pictures.map((png) => png.toString('base64')),
  );
}

/** Where the exported card has type, and how many rows of it run into the emblem. */
function inkOf(page: Page) {
  return page.getByTestId('card-print').evaluate((print) => {
    const canvas = print.querySelector('canvas');
    const { width, height } = canvas;
    const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
    const emblem = [...print.querySelectorAll('svg')].at(-1).getBoundingClientRect();
    const rowOf = (y: number) => (y - canvas.getBoundingClientRect().top) * devicePixelRatio;
    const [emblemTop, emblemBottom] = [rowOf(emblem.top), rowOf(emblem.bottom)];
    const ink = { left: width, right: 0, top: height, bottom: 0, onEmblem: 0 };
    for (let at = 0; at < width * height; at++) {
      if (data[at * 4 + 3] === 0) continue;
      const [x, y] = [at % width, Math.floor(at / width)];
      ink.left = Math.min(ink.left, x);
      ink.right = Math.max(ink.right, x);
      ink.top = Math.min(ink.top, y);
      ink.bottom = y;
      if (y > emblemTop && y < emblemBottom) ink.onEmblem++;
    }
    return ink;
  });
}

test('acceptance 12: a saved passage goes to the share sheet as a PNG', async ({ phone }) => {
  const { page, t } = phone;
  const shared = await addShareSheet(page);
  await page.clock.setFixedTime(new Date(Date.UTC(2027, 0, 6, 16)));
  await phone.begin('laozi');
  await phone.signIn();
  const passage = await phone.passage.innerText();
  const source = await phone.text(/^Tao Te Ching, chapter \d+$/).innerText();
  await phone.tap(t.today.save);
  await phone.tab('Journal');
  await page.getByTestId('journal-entry').click();
  await phone.tap(t.journal.share);
  await page.getByTestId('card-preview').waitFor();
  await phone.tap(t.card.share);

  await expect.poll(() => shared.length).toBe(1);
  expect(sizeOf(shared[0])).toEqual([1080, 1350]);
  const printed = letters(read(shared[0]));
  expect(printed).toContain(letters(passage));
  expect(printed).toContain(letters(`Laozi ${source}`));
});

test('a card made from an answer has nothing that the person wrote', async ({ phone }) => {
  const { page, t } = phone;
  await phone.begin();
  await phone.signIn();
  await phone.tap(t.today.write);
  await phone.submit('My landlord Quimby keeps raising the rent and I cannot stop worrying.');
  await phone.button(t.answer.share).waitFor();
  const passage = await phone.passage.innerText();
  await phone.tap(t.answer.share);
  await page.getByTestId('card-preview').waitFor();
  const printed = letters(read(await exportCard(phone)));
  expect(printed).toContain(letters(passage));
  expect(printed.length).toBeLessThan(letters(passage).length + 50);
  expect(printed).not.toContain('quimby');
});

for (const language of LANGUAGES) {
  test(`the ten longest passages in ${language} fit at each size`, async ({ page, server }) => {
    for (const passage of longest(language).slice(0, 10)) {
      const phone = await openCard(page, server, passage, language);
      await expect(page.getByRole('img', { name: passage.textByLocale[language] })).toBeVisible();
      for (const size of Object.values(phone.t.card.sizes)) {
        await choose(phone, size);
        const ink = await inkOf(page);
        const which = `${passage.id}, ${size}`;
        expect(ink.right - ink.left, which).toBeGreaterThan(400);
        expect(Math.min(ink.left, 1080 - ink.right, ink.top), which).toBeGreaterThanOrEqual(96);
        expect(ink.bottom, which).toBeLessThan(1115);
        expect(ink.onEmblem, which).toBe(0);
      }
    }
  });
}

test('the picture is the preview, at any density and text size', async ({ browser, server }) => {
  let first: Buffer | undefined;
  for (const [deviceScaleFactor, textSize] of [
    [2, '100%'],
    [2.75, '100%'],
    [3, '200%'],
    [1, '200%'],
  ] as const) {
    const page = await browser.newPage({ ...PHONE, deviceScaleFactor });
    const phone = await openCard(page, server, SAMPLE, 'th');
    const preview = await page.getByTestId('card-preview').screenshot();
    await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    const png = await exportCard(phone);
    first ??= png;
    expect(sizeOf(png)).toEqual([1080, 1350]);
    expect(await difference(page, png, first)).toBeLessThan(0.0002);
    // The preview has fewer pixels, so the edges of its letters differ.
    expect(await difference(page, png, preview)).toBeLessThan(0.01);
    await page.close();
  }
});

test('offline, a double tap downloads one card, and the choice is kept', async ({
  page,
  server,
}) => {
  const phone = await openCard(page, server, SAMPLE, 'en');
  const { backgrounds, sizes, share } = phone.t.card;
  await choose(phone, backgrounds.night);
  await choose(phone, sizes.large);
  const online = await exportCard(phone);
  await page.context().setOffline(true);
  expect(await difference(page, await exportCard(phone), online)).toBe(0);

  const names: string[] = [];
  await expect(phone.button(share)).toHaveAttribute('aria-busy', 'false');
  page.on('download', (download) => names.push(download.suggestedFilename()));
  await phone.button(share).dblclick();
  await expect(phone.button(share)).toHaveAttribute('aria-busy', 'false');
  expect(names).toEqual([`daily-wisdom-${SAMPLE.id}.png`]);

  await page.context().setOffline(false);
  await openCard(page, server, SAMPLE, 'en');
  await expect(page.getByRole('radio', { checked: true })).toHaveText([
    backgrounds.night,
    sizes.large,
  ]);
});

test('cancelling is silent, and a failure can be retried', async ({ page, server }) => {
  const shared = await addShareSheet(page, 'AbortError', 'DataError');
  const phone = await openCard(page, server, SAMPLE, 'en');
  const { share, failed } = phone.t.card;
  for (const [index, alerts] of [0, 1, 0].entries()) {
    await phone.tap(share);
    await expect.poll(() => shared.length).toBe(index + 1);
    await expect(phone.button(share)).toHaveAttribute('aria-busy', 'false');
    await expect(phone.text(failed)).toHaveCount(alerts);
  }
});
