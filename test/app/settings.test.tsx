import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { renderApp } from '../support/renderApp';

async function openSettings() {
  const app = await renderApp(await createTestDevice());
  await pressButton('Try demo');
  await openTab('Settings');
  return app;
}

async function typeDepth(user, text) {
  await user.clear(screen.getByLabelText('Default pipe depth'));
  await user.type(screen.getByLabelText('Default pipe depth'), text);
}

it('stores a depth typed with a decimal comma', async () => {
  const { user, restart } = await openSettings();

  await typeDepth(user, '1,8');
  await restart();
  await openTab('Settings');

  expect(screen.getByLabelText('Default pipe depth')).toHaveDisplayValue('1.80');
});

it('names the range when a depth is outside it', async () => {
  const { user } = await openSettings();

  await typeDepth(user, '25');

  expect(screen.getByText(/Enter a value from 0.00 m to 10.00 m/)).toBeOnTheScreen();
});

it('keeps the previous depth when the text ends up invalid', async () => {
  const { user, restart } = await openSettings();

  await typeDepth(user, '25');
  await restart();
  await openTab('Settings');

  expect(screen.getByLabelText('Default pipe depth')).toHaveDisplayValue('1.00');
});

it('shows lengths in feet after Imperial is selected', async () => {
  const { user } = await openSettings();

  await user.press(screen.getByRole('radio', { name: 'Imperial' }));

  expect(await screen.findByDisplayValue('3.28')).toBeOnTheScreen();
});

it('says so when a setting cannot be saved', async () => {
  const { user, device } = await openSettings();
  device.services.database.setDiskFull(true);

  await user.press(screen.getByRole('radio', { name: 'Imperial' }));

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});
