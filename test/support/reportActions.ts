import { screen } from '@testing-library/react-native';

import type { ComposedMessage } from '../fakes/fakeMail';
import { enterText, openTab, pressButton } from './appActions';
import { renderApp, type RenderedApp } from './renderApp';
import { createStoredDraft } from './reportScopeActions';

/** Starts the App, signed in, on a device that holds the draft "Valve check". */
export async function renderAppWithDraft(photoCount = 0): Promise<RenderedApp> {
  const { device, app } = await createStoredDraft(photoCount);
  await app.close();
  return renderApp(device);
}

/** From AR View to the asset's Feature sheet, with the toast showing. */
export async function addNearbyAsset(title: string): Promise<void> {
  await pressButton('Nearby');
  await pressButton(new RegExp(title));
  await pressButton('Add to report');
  await screen.findByText(/^Added to/);
}

/** From any tab to the editor of a new draft. */
export async function startReport(): Promise<void> {
  await openTab('Reports');
  await pressButton('New report');
  await screen.findByLabelText('Title');
}

/** From any tab to the editor. A card's name is its title, its badge and its summary. */
export async function openReport(cardName: RegExp): Promise<void> {
  await openTab('Reports');
  await pressButton(cardName);
  await screen.findByRole('button', { name: 'Delete report' });
}

export async function fillRequiredFields(): Promise<void> {
  await enterText('Title', 'Valve check');
  await enterText('Recipients', 'gis@example.org');
}

/** From the editor to the camera and back. */
export async function takePhoto(): Promise<void> {
  await pressButton('Take photo');
  await pressButton('Shutter');
  await screen.findByLabelText('Title');
}

/** From the editor, through the composer, to the sent report. */
export async function sendReport({ device }: RenderedApp): Promise<ComposedMessage> {
  await pressButton('Send');
  await screen.findByRole('button', { name: 'Send again', disabled: false });
  return device.services.mail.messages.at(-1)!;
}

/** From anywhere, by way of a restart, to the email of the open draft. */
export async function sendOpenDraft(app: RenderedApp): Promise<ComposedMessage> {
  await app.restart();
  await openReport(/, Open, /);
  await fillRequiredFields();
  return sendReport(app);
}
