import { screen, waitFor } from '@testing-library/react-native';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import { FAKE_RECEIVER } from '../fakes/fakeReceiver';
import { openTab, pressButton } from './appActions';
import type { RenderedApp } from './renderApp';

/** From any tab to the Receivers tab, with the fake receiver connected. */
export async function connectReceiver(): Promise<void> {
  await openTab('Receivers');
  await pressButton(`Connect ${FAKE_RECEIVER.name}`);
  await screen.findByLabelText('Antenna height');
}

/** Waits until the scene draws `TEST_ORIGIN` the given distance east of the camera. */
export async function expectOriginDrawnEast(
  { device }: RenderedApp,
  expectedEastM: number,
): Promise<void> {
  await waitFor(() => {
    expect(device.services.gl.getFrame().getOffsetFromEye(TEST_ORIGIN)).toMatchObject({
      eastM: expect.closeTo(expectedEastM, 3),
      northM: expect.closeTo(0, 3),
    });
  });
}
