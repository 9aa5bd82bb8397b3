import { screen, userEvent, within } from '@testing-library/react-native';

import { createTestDevice } from './createTestDevice';
import { renderApp, type RenderedApp } from './renderApp';
import type { TestDevice } from './startTestDevice';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressDialogButton(name: string): Promise<void> {
  const dialog = await screen.findByTestId('dialog');
  await userEvent.press(within(dialog).getByRole('button', { name }));
}

export async function openTab(name: 'Maps' | 'Reports' | 'Receivers' | 'Settings'): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** From Sign-in to the Map Library. */
export async function signIn({ device }: RenderedApp, username = 'crew'): Promise<void> {
  device.services.browserSignIn.username = username;
  await pressButton('Sign in with organisation account');
  await screen.findByRole('tab', { name: 'Maps' });
}

/** From any tab to Sign-in. */
export async function signOut(): Promise<void> {
  await openTab('Settings');
  await pressButton('Sign out');
  await pressDialogButton('Sign out');
  await screen.findByRole('button', { name: 'Try demo' });
}

/** From Sign-in to the demo's Map Detail. */
export async function openDemoMap(): Promise<void> {
  await pressButton('Try demo');
  await openMap('Demo street');
}

/** From the Map Library to Map Detail. */
export async function openMap(title = 'Downtown utilities'): Promise<void> {
  await userEvent.press(await screen.findByText(title));
  await screen.findByRole('button', { name: 'Open 2D' });
}

/** From Map Detail to AR View, past the first-use guide. */
export async function openAr(): Promise<void> {
  await pressButton('Open AR');
  await screen.findByRole('button', { name: /^(Skip|Camera)$/ });
  if (screen.queryByRole('button', { name: 'Skip' })) await pressButton('Skip');
  await screen.findByRole('button', { name: 'Camera' });
}

/** Starts the App on `device`, or on a new one, and signs in as the crew member. */
export async function renderSignedInApp(device?: TestDevice): Promise<RenderedApp> {
  const app = await renderApp(device ?? (await createTestDevice()));
  await signIn(app);
  return app;
}

/** Replaces the text of a field and leaves the field. */
export async function enterText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
