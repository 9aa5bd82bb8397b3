import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { openDemoMap, pressButton } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { renderApp } from '../support/renderApp';

async function open2dMap() {
  await renderApp(await createTestDevice());
  await openDemoMap();
  await pressButton('Open 2D');
}

it('leaves a drag across the screen to the map, where iOS 26 would go back', async () => {
  await open2dMap();

  const nativeScreens = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen');

  expect(nativeScreens.at(-1).props.fullScreenSwipeEnabled).toBe('false');
});

it('closes the keyboard when a sheet opens', async () => {
  await open2dMap();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Layers');

  expect(dismissKeyboard).toHaveBeenCalled();
});
