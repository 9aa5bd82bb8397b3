import { screen } from '@testing-library/react-native';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import { openMap, pressButton, renderSignedInApp } from './appActions';
import { moveBasemap } from './mapActions';
import type { RenderedApp } from './renderApp';
import type { TestDevice } from './startTestDevice';

export const DOWNLOADED_MAP_TITLE = 'Main Street as-builts';

/** Signs in and frames 0.94 km² around `TEST_ORIGIN` on the Download area screen. */
export async function renderDownloadArea(device?: TestDevice): Promise<RenderedApp> {
  const app = await renderSignedInApp(device);
  await openMap(DOWNLOADED_MAP_TITLE);
  await pressButton('Download for offline');
  await screen.findByText('Estimated size');
  moveBasemap(app, { center: TEST_ORIGIN, metersPerPx: 2 });
  // The window is 390 × 844 px, which leaves a frame of 342 × 684 px.
  await screen.findByText('0.94 km²');
  return app;
}

/** Ends on Map Detail. */
export async function renderDownloadedMap(): Promise<RenderedApp> {
  const app = await renderDownloadArea();
  await pressButton('Download');
  await screen.findByText('Ready offline');
  return app;
}
