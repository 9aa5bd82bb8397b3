import express from 'express';
import type { Page, ViewportSize } from 'playwright-core';

import type { FakePortal } from '@/dev/portal/startFakePortal';
import type { SimulatorState } from '@/dev/simulator/simulatorStore';
import { startHttpServer } from '@/dev/startHttpServer';
import { startLocalBackend } from '@/dev/startLocalBackend';

import { PREVIEW_EXPORT_DIRECTORY } from './exportPreview';
import { launchChromium } from './launchChromium';

const ACTION_TIMEOUT_MS = 45_000;
const PAGE_LOAD_TIMEOUT_MS = 110_000;

export interface PreviewOptions {
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  simulator?: Partial<SimulatorState>;
  dataDirectory?: string;
}

export interface Preview {
  page: Page;
  portal: FakePortal;
  backendUrl: string;
  /** Console warnings, console errors and uncaught exceptions. */
  consoleProblems: string[];
  updateSimulator(changes: Partial<SimulatorState>): Promise<void>;
  close(): Promise<void>;
}

/** Opens a fresh install of the dev entry in Chromium, with its own backend and fake portal. */
export async function openPreview(options: PreviewOptions = {}): Promise<Preview> {
  const { viewport = { width: 390, height: 844 }, deviceScaleFactor, dataDirectory } = options;
  const exportedPreview = await startHttpServer(
    express().use(express.static(PREVIEW_EXPORT_DIRECTORY)),
  );
  const previewUrl = process.env.PREVIEW_URL ?? exportedPreview.origin;
  const backend = await startLocalBackend({ corsOrigins: [previewUrl], dataDirectory });
  const { backendUrl, portal } = backend;
  const browser = await launchChromium();

  async function close() {
    await browser.close();
    await backend.close();
    await exportedPreview.close();
  }

  const context = await browser.newContext({
    viewport,
    deviceScaleFactor,
    locale: 'en-GB',
    timezoneId: 'America/Vancouver',
  });
  // A dev server's hot reloads would restart the app in the middle of a run.
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);
  await context.addInitScript(
    `globalThis.simulatorOverrides = ${JSON.stringify({
      backendUrl,
      areControlsVisible: false,
      ...portal.startPosition,
      ...options.simulator,
    })}`,
  );
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const page = await context.newPage();
  const consoleProblems: string[] = [];
  page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    // Chromium warns about its own software GL whenever pixels are read back.
    if (isProblem && !message.text().includes('GPU stall')) consoleProblems.push(message.text());
  });

  try {
    await page.goto(previewUrl, { timeout: PAGE_LOAD_TIMEOUT_MS });
    await page.getByRole('button', { name: 'Try demo' }).waitFor();
  } catch (error) {
    await close();
    throw new Error(`The preview did not start:\n${consoleProblems.join('\n')}`, { cause: error });
  }

  return {
    page,
    portal,
    backendUrl,
    consoleProblems,
    updateSimulator: (changes) =>
      page.evaluate(`simulatorStore.setState(${JSON.stringify(changes)})`),
    close,
  };
}
