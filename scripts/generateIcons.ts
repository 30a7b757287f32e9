// Renders the app icons and the splash image from assets/icons/source.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';

const ICON_DIRECTORY = 'assets/icons';

/** The dial is 320 units wide. Android masks an adaptive icon to the central 61%. */
const ICONS = [
  { name: 'app', sizePx: 1024, viewBoxSize: 400, layerIds: ['sky', 'dial'] },
  { name: 'adaptive-background', sizePx: 432, viewBoxSize: 560, layerIds: ['sky'] },
  { name: 'adaptive-foreground', sizePx: 1024, viewBoxSize: 560, layerIds: ['dial'] },
  { name: 'adaptive-monochrome', sizePx: 1024, viewBoxSize: 640, layerIds: ['glyph'] },
  { name: 'notification', sizePx: 96, viewBoxSize: 320, layerIds: ['glyph'] },
  { name: 'splash', sizePx: 1024, viewBoxSize: 324, layerIds: ['dial'] },
];

async function renderIcons(): Promise<void> {
  const source = readFileSync(`${ICON_DIRECTORY}/source.svg`, 'utf8');
  const definitions = source.slice(source.indexOf('<defs>'), source.indexOf('</defs>'));
  const browser = await chromium.launch(getLaunchOptions());

  for (const { name, sizePx, viewBoxSize, layerIds } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
    const layers = layerIds.map((id) => `<use href="#${id}" />`).join('');
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${definitions}</defs>${layers}</svg>`,
    );
    await page.screenshot({ path: `${ICON_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
  console.log(`Wrote ${ICONS.length} icons to ${ICON_DIRECTORY}.`);
}

void renderIcons();
