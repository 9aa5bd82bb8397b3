import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler } from 'react-native';

import { createExpoSystem } from './expoSystemAdapter';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the app state %s as foreground: %p', (state, expected) => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const onChange = jest.fn();
  createExpoSystem().watchForeground(onChange);

  addListener.mock.lastCall[1](state);

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('keeps an intercepted back button press from the navigator', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  createExpoSystem().interceptBackButton(jest.fn());

  expect(addListener.mock.lastCall[1]()).toBe(true);
});

it('releases only its own wake lock while another screen holds one', async () => {
  const system = createExpoSystem();
  const releaseFirstLock = system.keepScreenAwake();
  system.keepScreenAwake();

  releaseFirstLock();
  await new Promise((resolve) => setTimeout(resolve));

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  expect(secondTag).not.toBe(firstTag);
});
