import axe from 'axe-core';
import { phoneOf } from './support/phone';
import { expect, test } from './support/test';
import { tour } from './support/tour';

test.describe.configure({ timeout: 400_000 });

test('no screen has a serious axe finding or a small target, light or dark', async ({
  phone,
  server,
}) => {
  const { page } = phone;
  await tour(phone, server, 'en', async (screen) => {
    await page.evaluate(axe.source);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(400);
      const { violations } = await page.evaluate(() => window.axe.run());
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
      expect.soft(serious, `${screen}, ${colorScheme}`).toEqual([]);
    }
    const small = await page.evaluate(() =>
      [
        ...document.querySelectorAll<HTMLElement>(
          'button, [role=radio], [role=tab], [role=switch], input',
        ),
      ]
        .filter(
          (target) =>
            target.checkVisibility() && Math.min(target.offsetWidth, target.offsetHeight) < 44,
        )
        .map((target) => target.ariaLabel ?? target.textContent),
    );
    expect.soft(small, screen).toEqual([]);
  });
});

/** Text that runs off the screen's side, or out of a box that does not scroll. */
function cutOffTexts(): (string | null)[] {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const cut = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const owner = node.parentElement!;
    if (!node.textContent?.trim() || !owner.checkVisibility() || owner.closest('textarea, svg'))
      continue;
    const range = document.createRange();
    range.selectNodeContents(node);
    const { left, right, width } = range.getBoundingClientRect();
    const frame = (
      owner.closest('button, [role=radio], [role=tab]') ?? document.body
    ).getBoundingClientRect();
    const preview = getComputedStyle(owner).overflow !== 'visible';
    const outside =
      left < Math.max(0, frame.left) - 1 || right > Math.min(innerWidth, frame.right) + 1;
    if (width > 0 && outside && !preview) cut.push(node.textContent);
  }
  return cut;
}

for (const [language, locale] of [
  ['pt', 'pt-BR'],
  ['th', 'th-TH'],
] as const) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });
    test('nothing is cut off at 320 pt with 200% text', async ({ page, server }) => {
      await page.addInitScript(() =>
        addEventListener(
          'DOMContentLoaded',
          () => (document.documentElement.style.fontSize = '200%'),
        ),
      );
      await tour(phoneOf(page, server, language), server, language, async (screen) => {
        await page.waitForTimeout(300);
        expect.soft(await page.evaluate(cutOffTexts), screen).toEqual([]);
      });
    });
  });
}
