// Captures every screen state into screenshots/<width>-<scheme>/<state>.png.
// Usage: npm run screenshots [-- <regular expression for that path>]
import { availableParallelism } from 'node:os';

import { type Browser, chromium } from '@playwright/test';

import { createRange } from '@/domain/math';

import { getLaunchOptions } from './chromium';
import { startPreviewServer } from './previewServer';
import { runStep, SCREEN_STATES } from '../e2e/screenStates';

/** Time for deferred content and scrolling to finish. */
const SETTLE_MS = 700;

const PHONES = [
  { viewport: { width: 320, height: 568 }, query: '&longText' },
  { viewport: { width: 390, height: 844 }, query: '' },
  { viewport: { width: 430, height: 932 }, query: '&longText' },
];

const pathPattern = new RegExp(process.argv[2] ?? '');
const jobs = PHONES.flatMap((phone) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    Object.entries(SCREEN_STATES).map(([name, state]) => ({
      ...phone,
      colorScheme,
      state,
      path: `screenshots/${phone.viewport.width}-${colorScheme}/${name}.png`,
    })),
  ),
).filter(({ path }) => pathPattern.test(path));

async function captureState(
  browser: Browser,
  url: string,
  job: (typeof jobs)[number],
): Promise<void> {
  const {
    viewport,
    colorScheme,
    query,
    path,
    state: [scenario, ...steps],
  } = job;
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  try {
    page.setDefaultTimeout(20_000);
    await page.goto(`${url}/?scenario=${scenario}${query}`);
    await page.getByRole('tablist').waitFor();
    for (const step of steps) {
      if ('scroll' in step || 'slide' in step) await page.waitForTimeout(SETTLE_MS);
      await runStep(page, step);
    }
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path });
  } catch (error) {
    console.error(`Failed to capture ${path}:`, error);
    process.exitCode = 1;
  }
  await page.close();
}

async function captureAll(): Promise<void> {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  const queue = jobs.values();
  await Promise.all(
    createRange(availableParallelism()).map(async () => {
      for (const job of queue) await captureState(browser, server.url, job);
    }),
  );
  await browser.close();
  server.close();
  console.log(`Wrote ${jobs.length} screenshots.`);
}

void captureAll();
