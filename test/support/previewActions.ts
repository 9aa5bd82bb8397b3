import type { Page } from 'playwright-core';

import { TEST_PASSWORD } from '@/dev/portal/testAccounts';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** From Sign-in, through the portal's login page, to the Map Library. */
export async function signIn(page: Page, username = 'crew'): Promise<void> {
  const popupOpened = page.waitForEvent('popup');
  await pressButton(page, 'Sign in with organisation account');
  const popup = await popupOpened;
  await popup.getByLabel('Username').fill(username);
  await popup.getByLabel('Password').fill(TEST_PASSWORD);
  await popup.getByRole('button', { name: 'Sign in', exact: true }).click({ noWaitAfter: true });
  await page.getByRole('tab', { name: 'Maps' }).waitFor();
}

/** From the Map Library to Map Detail. */
export async function openMap(page: Page, title = 'Downtown utilities'): Promise<void> {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('button', { name: 'Open 2D' }).waitFor();
}

/** From Sign-in to the demo's Map Detail. */
export async function openDemoMap(page: Page): Promise<void> {
  await pressButton(page, 'Try demo');
  await openMap(page, 'Demo street');
}

/** From Map Detail to AR View, past the first-use guide. */
export async function openAr(page: Page): Promise<void> {
  await pressButton(page, 'Open AR');
  const skipButton = page.getByRole('button', { name: 'Skip' });
  const nudgeButton = page.getByRole('button', { name: 'Nudge', exact: true });
  await skipButton.or(nudgeButton).waitFor();
  if (await skipButton.isVisible()) await skipButton.click();
  await nudgeButton.waitFor();
}

/** Waits until no layer of the open AR View or 2D Map is loading. */
export async function waitForLayers(page: Page): Promise<void> {
  await page.locator('[aria-label*="layers complete"][aria-busy="false"]:visible').waitFor();
}
