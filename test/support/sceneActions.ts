import { act, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { LatLon } from '@/domain/geodesy/localFrame';

import type { DrawnLayer } from '../fakes/describeDrawnFrame';
import type { TestDevice } from './startTestDevice';

export function waitForDrawnLayer(
  { services }: TestDevice,
  layerName: string,
): Promise<DrawnLayer> {
  return waitFor(() => services.gl.getLayer(layerName));
}

/** Taps the AR view where it shows `position`, at `heightM` above the ground. */
export async function tapMapPosition(
  { services }: TestDevice,
  position: LatLon,
  heightM = 0,
): Promise<void> {
  const frame = await waitFor(() => services.gl.getFrame());
  const { xPx: x, yPx: y } = frame.projectToScreen(position, heightM);
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x, y }));
  await act(async () => fireGestureHandler(getByGestureTestId('ar-tap'), events));
}
