// Times interactions in the exported preview with the CPU throttled 4x, by the browser's Event
// Timing: the time in the handlers, and the time from the input to the next painted frame.
import { type Browser, chromium, type Page } from '@playwright/test';

import { createRange } from '@/domain/math';

import type { ScenarioName } from '../dev/scenarios';
import { openTab, tapControl } from '../e2e/userActions';
import { FRAME_MS, printTiming, summarizeDurations } from './bench/measure';
import { getLaunchOptions } from './chromium';
import { startPreviewServer } from './previewServer';

const CPU_THROTTLING_RATE = 4;
const TABS = ['Almanac', 'Alarms', 'Places', 'Settings', 'Today'];

declare const eventTimings: { scriptMs: number; paintMs: number }[];
declare const firstFrameMs: number | undefined;

const PAGE_PROBE = `
  window.eventTimings = [];
  window.firstFrameMs = undefined;
  new PerformanceObserver((list) => {
    for (const { name, processingStart, processingEnd, duration } of list.getEntries()) {
      // The input event is dispatched inside keypress, which would count its time again.
      if (name === 'keypress') continue;
      eventTimings.push({ scriptMs: processingEnd - processingStart, paintMs: duration });
    }
  }).observe({ type: 'event', durationThreshold: ${FRAME_MS} });
  new PerformanceObserver((list) => {
    firstFrameMs ??= list.getEntriesByName('first-contentful-paint')[0]?.startTime;
  }).observe({ type: 'paint' });
`;

async function waitUntilIdle(page: Page): Promise<void> {
  await page.waitForTimeout(1000);
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

async function measureInteractions<Input>(
  page: Page,
  label: string,
  inputs: readonly Input[],
  interact: (input: Input) => Promise<void>,
): Promise<void> {
  const scriptDurationsMs: number[] = [];
  const paintDurationsMs: number[] = [];
  for (const input of inputs) {
    await waitUntilIdle(page);
    await page.evaluate(() => eventTimings.splice(0));
    await interact(input);
    await waitUntilIdle(page);
    const timings = await page.evaluate(() => eventTimings);
    scriptDurationsMs.push(timings.reduce((totalMs, { scriptMs }) => totalMs + scriptMs, 0));
    // The browser reports no event that is faster than one frame.
    paintDurationsMs.push(Math.max(FRAME_MS, ...timings.map(({ paintMs }) => paintMs)));
  }
  printTiming(`${label}: script`, summarizeDurations(scriptDurationsMs));
  printTiming(`${label}: to paint`, summarizeDurations(paintDurationsMs));
}

async function measureTyping(page: Page, fieldName: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: fieldName }).focus();
  await measureInteractions(page, `keystroke in "${fieldName}"`, [...text], (key) =>
    page.keyboard.press(key),
  );
}

async function measureScenario(browser: Browser, url: string): Promise<void> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
  await page.addInitScript(PAGE_PROBE);

  const launchesMs: number[] = [];
  while (launchesMs.length < 3) {
    await page.goto(url);
    launchesMs.push(Number(await (await page.waitForFunction(() => firstFrameMs)).jsonValue()));
    await waitUntilIdle(page);
  }
  printTiming('launch to the first frame', summarizeDurations(launchesMs));

  await measureInteractions(page, 'date change', createRange(9), () =>
    tapControl(page, 'Next day'),
  );
  await measureInteractions(page, 'tab change, first visit', TABS, (name) => openTab(page, name));
  await measureInteractions(page, 'tab change, later visit', TABS, (name) => openTab(page, name));

  await openTab(page, 'Alarms');
  await tapControl(page, /^(New|Create an) alarm$/);
  await measureTyping(page, 'Offset in minutes', '125');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Discard');

  await openTab(page, 'Places');
  await tapControl(page, 'Add a place');
  await measureTyping(page, 'Search for a city', 'santander');
  await page.close();
}

async function measureAll(): Promise<void> {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  for (const scenario of ['empty', 'limits'] satisfies ScenarioName[]) {
    console.log(`\nscenario=${scenario}`);
    await measureScenario(browser, `${server.url}/?scenario=${scenario}`);
  }
  await browser.close();
  server.close();
}

void measureAll();
