import { act, screen, waitFor } from '@testing-library/react-native';

import { computeOffset, translatePosition } from '@/domain/geodesy/groundOffsets';
import type { Viewport } from '@/domain/viewport/viewport';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import { dragBasemap, type MountedBasemap } from '../fakes/fakeBasemap';
import { openMap, pressButton, renderSignedInApp } from './appActions';
import type { RenderedApp } from './renderApp';
import type { TestDevice } from './startTestDevice';

type Pane = 'plan' | 'perspective';

/** Signs in and opens the 2D Map. */
export async function renderMap2d(device?: TestDevice, title?: string): Promise<RenderedApp> {
  const app = await renderSignedInApp(device);
  await openMap(title);
  await pressButton('Open 2D');
  await screen.findByRole('button', { name: 'Zoom in' });
  return app;
}

export async function waitForLayers(): Promise<void> {
  await screen.findByRole('button', { name: /layers complete/, busy: false });
}

export function getBasemap({ device }: RenderedApp, pane: Pane = 'plan'): MountedBasemap {
  const maps = [...device.services.basemap.mountedMaps];
  const map = maps.find(({ props }) => props.isPitched === (pane === 'perspective'));
  if (!map) throw new Error(`Expected a basemap in the ${pane} pane, found none`);
  return map;
}

export function moveBasemap(app: RenderedApp, changes: Partial<Viewport>, pane?: Pane): void {
  act(() => dragBasemap(getBasemap(app, pane), changes));
}

/** Taps the ground at an offset from `TEST_ORIGIN`. */
export function tapBasemap(app: RenderedApp, eastM: number, northM: number): void {
  act(() => getBasemap(app).props.onTap(translatePosition(TEST_ORIGIN, eastM, northM)));
}

/** Waits until the map's centre is within 0.5 m of an offset from `TEST_ORIGIN`. */
export async function waitForCenter(
  app: RenderedApp,
  eastM: number,
  northM: number,
  pane?: Pane,
): Promise<void> {
  await waitFor(() =>
    expect(computeOffset(TEST_ORIGIN, getBasemap(app, pane).viewport.center)).toMatchObject({
      eastM: expect.closeTo(eastM, 0),
      northM: expect.closeTo(northM, 0),
    }),
  );
}
