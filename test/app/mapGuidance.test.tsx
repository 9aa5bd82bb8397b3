import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { translatePosition } from '@/domain/geodesy/groundOffsets';
import { convertToScreenPoint } from '@/domain/viewport/viewport';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import { getBasemap, moveBasemap, renderMap2d, waitForCenter } from '../support/mapActions';
import type { RenderedApp } from '../support/renderApp';
import { PHONE_WINDOW } from '../support/setWindow';
import { moveDevice, openTool } from '../support/toolActions';

const WINDOW_SIZE = { widthPx: PHONE_WINDOW.width, heightPx: PHONE_WINDOW.height };
const SHEET_TOP_PX = 400;
/** Manhole MH-20801 is this far north of the user. */
const TARGET_NORTH_M = 10;

async function renderGuidance(): Promise<RenderedApp> {
  const app = await renderMap2d();
  await openTool('Guide me', 'MH-20801');
  const nativeEvent = { layout: { y: SHEET_TOP_PX } };
  fireEvent(screen.getByRole('button', { name: 'Add to report' }), 'layout', { nativeEvent });
  return app;
}

async function waitUntilAboveSheet(app: RenderedApp, northM: number): Promise<void> {
  const position = translatePosition(TEST_ORIGIN, 0, northM);
  await waitFor(() => {
    const { yPx } = convertToScreenPoint(getBasemap(app).viewport, WINDOW_SIZE, position);
    expect(Math.min(yPx, SHEET_TOP_PX - yPx)).toBeGreaterThan(16);
  });
}

it('shows the user and the target above the sheet', async () => {
  const app = await renderGuidance();

  await waitUntilAboveSheet(app, 0);
  await waitUntilAboveSheet(app, TARGET_NORTH_M);
});

it('keeps a user who walks away above the sheet', async () => {
  const app = await renderGuidance();

  moveDevice(app, 0, -60);

  await waitUntilAboveSheet(app, -60);
});

it('leaves the map where the user has moved it', async () => {
  const app = await renderGuidance();
  moveBasemap(app, { center: translatePosition(TEST_ORIGIN, 50, 50) });

  moveDevice(app, 0, -60);
  await screen.findByText('70 m');

  await waitForCenter(app, 50, 50);
});
