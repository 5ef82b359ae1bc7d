// Draws the app's mark, a sun rising from an open book, into the PNGs under mobile/assets.
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/browser';
import { ROOT } from './expo';

const mark = (ink: string, scale: number, weight: number): string => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -49)" fill="none" stroke="${ink}"
     stroke-width="${weight}" stroke-linecap="round" stroke-linejoin="round">
    <path d="M36.2 53.5a15 15 0 1 1 27.6 0" />
    <path d="M50 18v6M29 26.5l4.2 4.2M71 26.5l-4.2 4.2M20.5 47h6M79.5 47h-6" />
    <path d="M16 62c13-4 26-2 34 7 8-9 21-11 34-7M22 72.5c11-2 21 0 28 7 7-7 17-9 28-7" />
  </g>`;

const SKY = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#5d62e9" /><stop offset="1" stop-color="#a5a8f4" />
  </linearGradient>
  <rect width="100" height="100" fill="url(#sky)" />`;

const PICTURES = [
  { name: 'icon', size: 1024, drawing: SKY + mark('#fff', 0.86, 3.4) },
  { name: 'mark-adaptive', size: 1024, drawing: mark('#fff', 0.6, 3.6) },
  { name: 'mark-splash', size: 512, drawing: mark('#8488f0', 1, 3) },
  { name: 'mark-notification', size: 96, drawing: mark('#fff', 1.2, 5.5) },
];

const browser = await chromium.launch(launchOptions);
for (const { name, size, drawing } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`,
  );
  await page.screenshot({ path: `${ROOT}mobile/assets/${name}.png`, omitBackground: true });
}
await browser.close();
