import { act, screen } from '@testing-library/react-native';

import { translatePosition } from '@/domain/geodesy/groundOffsets';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import type { ComposedMessage } from '../fakes/fakeMail';
import { openAr, openMap, openTab, pressButton, renderSignedInApp } from './appActions';
import { waitForLayers } from './mapActions';
import { connectReceiver } from './positioningActions';
import type { RenderedApp } from './renderApp';
import { sendOpenDraft } from './reportActions';
import type { TestDevice } from './startTestDevice';

/** From the Map Library to AR View, with every layer settled. */
export async function openLoadedAr(title?: string): Promise<void> {
  await openMap(title);
  await openAr();
  await waitForLayers();
}

export async function renderAr(device?: TestDevice, title?: string): Promise<RenderedApp> {
  const app = await renderSignedInApp(device);
  await openLoadedAr(title);
  return app;
}

/** Opens AR View with an RTK receiver whose datum offset is confirmed as zero. */
export async function renderArWithReceiver(): Promise<RenderedApp> {
  const app = await renderSignedInApp();
  await connectReceiver();
  await pressButton(/^Datum offset/);
  await pressButton('Save');
  await screen.findByText('Datum offset saved');
  await openTab('Maps');
  await openLoadedAr();
  return app;
}

/** Opens a tool from the Tools sheet, on the nearby asset with the title `assetTitle`. */
export async function openTool(toolName: string, assetTitle?: string): Promise<void> {
  await pressButton('Tools');
  await pressButton(new RegExp(toolName));
  if (assetTitle) await pressButton(new RegExp(assetTitle));
}

/** Moves the device location to an offset from `TEST_ORIGIN`. */
export function moveDevice(
  { device }: RenderedApp,
  eastM: number,
  northM: number,
  hAccM = 3,
): void {
  const position = { ...translatePosition(TEST_ORIGIN, eastM, northM), hAccM };
  act(() => device.services.location.setPosition(position));
}

export function moveReceiver({ device }: RenderedApp, eastM: number, northM: number): void {
  device.services.receiverTransport.setEpoch(translatePosition(TEST_ORIGIN, eastM, northM));
}

/** Saves a nudge of 0.5 m to the east. */
export async function saveEastNudge(): Promise<void> {
  await pressButton('Nudge');
  for (let step = 0; step < 5; step++) await pressButton('Move east');
  await pressButton('Save');
  await screen.findByText('Offset saved');
}

export async function addResultToReport(): Promise<void> {
  await pressButton('Add to report');
  await screen.findByText(/^Added to/);
}

/** Adds the open sheet's result to a new report and sends it. */
export async function sendResult(app: RenderedApp): Promise<ComposedMessage> {
  await addResultToReport();
  return sendOpenDraft(app);
}
