import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { restoreRenderedText, scaleRenderedText, setReportedFontScale } from './fontScale';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const TARGET_DIRECTORY = path.join(__dirname, '../screenshots/targets');
const SETTLE_MS = 400;
// After a resize, a chart is redrawn by software WebGL.
const CANVAS_SETTLE_MS = 2500;
const SHEET_HEIGHT = 844;

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
}

// The last variant is the default, so that the page is left as it was found.
// A change of fontScale reaches the app with a resize, so the variants around large-text have other viewports.
const VARIANTS: Variant[] = [
  { name: 'tablet', colorScheme: 'light', viewport: { width: 768, height: 1024 }, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 2 },
  { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 }, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { name: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 1 },
];

function buildImageTag(filePath: string, height: number): string {
  const source = `data:image/${path.extname(filePath).slice(1)};base64,${readFileSync(filePath, 'base64')}`;
  return `<img src="${source}" height="${height}">`;
}

/** Writes one picture with every variant in a row, each after its design target where there is one. */
async function writeSheet(page: Page, screenName: string): Promise<void> {
  const imageTags = VARIANTS.toReversed().flatMap(({ name, viewport }) => {
    const targetPath = path.join(TARGET_DIRECTORY, `${screenName}-${name}.webp`);
    const imagePath = path.join(OUTPUT_DIRECTORY, name, `${screenName}.png`);
    const filePaths = existsSync(targetPath) ? [targetPath, imagePath] : [imagePath];
    return filePaths.map((filePath) => buildImageTag(filePath, Math.min(viewport.height, SHEET_HEIGHT)));
  });
  const sheet = await page.context().browser()!.newPage({ deviceScaleFactor: 1 });
  const style = 'display:inline-flex;align-items:start;gap:12px;padding:12px;background:#888';
  await sheet.setContent(`<main style="${style}">${imageTags.join('')}</main>`);
  await sheet.locator('main').screenshot({ path: path.join(OUTPUT_DIRECTORY, `${screenName}.png`) });
  await sheet.close();
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

async function captureVariant(page: Page, screenName: string, variant: Variant, settleMs: number): Promise<void> {
  const { name, colorScheme, viewport, fontScale } = variant;
  await setReportedFontScale(page, fontScale);
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(settleMs);
  if (fontScale !== 1) {
    await scaleRenderedText(page, fontScale);
    await page.waitForTimeout(SETTLE_MS);
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${screenName}.png`) });
  if (fontScale !== 1) await restoreRenderedText(page);
}

/** Saves the visible screen in each variant and checks its accessibility. */
export async function captureScreen(page: Page, screenName: string): Promise<void> {
  const hasCanvas = (await page.locator('canvas:visible').count()) > 0;
  const settleMs = hasCanvas ? CANVAS_SETTLE_MS : SETTLE_MS;
  for (const variant of VARIANTS) await captureVariant(page, screenName, variant, settleMs);
  await writeSheet(page, screenName);
  expect.soft(await listSeriousViolations(page), `accessibility violations on ${screenName}`).toEqual([]);
}
