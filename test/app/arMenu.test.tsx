import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/appActions';
import { PHONE_WINDOW, setWindow } from '../support/setWindow';
import { renderAr } from '../support/toolActions';

it.each([
  [/Nudge/, 'Move east'],
  [/Tools/, /Cross-section/],
  [/2D/, 'Zoom in'],
])('reaches %s through More with the largest text', async (actionName, expectedButtonName) => {
  setWindow({ ...PHONE_WINDOW, fontScale: 2 });
  await renderAr(undefined, 'Main Street as-builts');

  await pressButton('More');
  await pressButton(actionName);

  expect(await screen.findByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
});
