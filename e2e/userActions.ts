import type { Locator, Page } from '@playwright/test';

type ControlRole = 'button' | 'tab' | 'radio' | 'link' | 'checkbox';

/** Prefers the last match, which is in the topmost sheet or screen. */
export async function tapControl(page: Page, name: string | RegExp, role: ControlRole = 'button') {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function openTab(page: Page, name: string) {
  await tapControl(page, name, 'tab');
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function dragElement(locator: Locator, deltaX: number, deltaY = 0) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  const { mouse } = locator.page();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 50 });
  await mouse.up();
}

export async function swipeRow(page: Page, name: RegExp) {
  const row = page.getByRole('button', { name });
  await row.hover();
  await dragElement(row, -140);
}

/** Scrolls the visible screen or sheet down by `distance` points. */
export async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(6, page.viewportSize()!.height * 0.7);
  await page.mouse.wheel(0, distance);
}
