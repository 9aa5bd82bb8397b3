import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Feature } from '@/contract/features';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import { MAX_OVERLAY_COUNT } from '@/domain/viewport/selectOverlays';

import {
  buildFeature,
  buildPosition,
  buildSimpleRenderer,
  TEST_ORIGIN,
} from '../builders/layerBuilders';
import { openDemoMap, pressButton, pressDialogButton } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import {
  getBasemap,
  moveBasemap,
  renderMap2d,
  tapBasemap,
  waitForCenter,
  waitForLayers,
} from '../support/mapActions';
import { renderApp, type RenderedApp } from '../support/renderApp';
import type { TestDevice } from '../support/startTestDevice';

const FALLBACK_MAP_LABEL = 'Map of the layers';

function buildMain(objectId: number, eastM: number): Feature {
  const coordinates = [buildPosition(eastM, -100), buildPosition(eastM, 300)];
  return buildFeature({
    objectId,
    geometry: { type: 'LineString', coordinates },
    attributes: { TAG: `GM-${objectId}` },
  });
}

/** The user stands between two mains, and the middle of the map is 100 m north of them. */
async function renderGasMap(
  arrangeDevice?: (device: TestDevice) => void,
  features = [buildMain(1, 1), buildMain(2, -1)],
): Promise<RenderedApp> {
  const device = await createTestDevice();
  const renderer = buildSimpleRenderer({ color: [230, 180, 0, 255] });
  device.portal.publishWebMap({
    title: 'Gas',
    layers: [{ name: 'Gas mains', features, renderer }],
  });
  arrangeDevice?.(device);
  const app = await renderMap2d(device, 'Gas');
  await waitForLayers();
  return app;
}

async function renderSplit(): Promise<RenderedApp> {
  const app = await renderGasMap();
  await waitForCenter(app, 0, 0);
  await app.user.press(screen.getByRole('radio', { name: '2D + 3D' }));
  return app;
}

describe('location', () => {
  it('opens on the user when they are on the map', async () => {
    const app = await renderGasMap();

    await waitForCenter(app, 0, 0);
    expect(getBasemap(app).props.userLocation).toMatchObject(TEST_ORIGIN);
  });

  it("opens on the map's extent when the user is elsewhere", async () => {
    const app = await renderGasMap(({ services }) =>
      services.location.setPosition({ lat: 51, lon: -114 }),
    );

    await waitFor(() => expect(getBasemap(app).props.userLocation).not.toBeNull());
    await waitForCenter(app, 0, 100);
  });

  it('explains the permission before asking, and then centres on the user', async () => {
    const app = await renderGasMap(({ services }) => {
      services.permissions.statuses.location = 'undetermined';
    });

    await pressButton('Show my location');
    expect(screen.getByText(/shows where you stand/)).toBeOnTheScreen();
    expect(app.device.services.permissions.statuses.location).toBe('undetermined');
    await pressDialogButton('Continue');

    await waitForCenter(app, 0, 0);
  });

  it('offers the settings when the permission is denied', async () => {
    const { device } = await renderGasMap(({ services }) => {
      services.permissions.statuses.location = 'denied';
    });

    await pressButton('Show my location');
    await pressDialogButton('Open settings');

    expect(device.services.permissions.openSettingsCount).toBe(1);
  });

  it('follows the user after recentring', async () => {
    const app = await renderGasMap();
    moveBasemap(app, { center: translatePosition(TEST_ORIGIN, 0, 200) });

    await pressButton('Show my location');
    act(() => app.device.services.location.setPosition(translatePosition(TEST_ORIGIN, 0, 3)));

    await waitForCenter(app, 0, 3);
  });

  it('stops the location and the basemap in the background', async () => {
    const { services } = (await renderGasMap()).device;

    await act(async () => services.system.setForeground(false));

    await waitFor(() => expect(services.location.getSubscriberCount()).toBe(0));
    expect(services.basemap.mountedMaps.size).toBe(0);
  });
});

describe('basemap', () => {
  it("draws a layer in its renderer's colour", async () => {
    const app = await renderGasMap();

    const line = { kind: 'line', symbol: { color: [230, 180, 0, 255] } };
    expect(getBasemap(app).props.overlaysByLayer).toMatchObject([[line, line]]);
  });

  it('applies the opacity slider', async () => {
    const app = await renderGasMap();
    await pressButton('Layers');

    const nativeEvent = { actionName: 'decrement' };
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent });

    await waitFor(() => expect(getBasemap(app).props.layerOpacities).toEqual([0.95]));
  });

  it('switches to satellite imagery', async () => {
    const app = await renderGasMap();

    await pressButton('Legend and map options');
    await app.user.press(screen.getByRole('radio', { name: 'Satellite' }));

    await waitFor(() => expect(getBasemap(app).props.mapType).toBe('satellite'));
  });

  it('opens the nearest of the assets under a tap and offers the other', async () => {
    const app = await renderGasMap();
    moveBasemap(app, { center: TEST_ORIGIN, metersPerPx: 0.1 });

    tapBasemap(app, -0.5, 0);

    expect(await screen.findByText('1 of 2 here')).toBeOnTheScreen();
    expect(screen.getAllByText('GM-2')[0]).toBeOnTheScreen();
  });

  it('says so while overlays are left out', async () => {
    const valves = Array.from({ length: MAX_OVERLAY_COUNT + 1 }, (_, index) =>
      buildFeature({
        objectId: index + 1,
        geometry: { type: 'Point', coordinates: buildPosition(0, index / 2) },
      }),
    );
    const app = await renderGasMap(undefined, valves);

    moveBasemap(app, { center: TEST_ORIGIN, metersPerPx: 1 });
    await screen.findByText('Zoom in to see everything');
    moveBasemap(app, { metersPerPx: 0.1 });

    await waitFor(() =>
      expect(screen.queryByText('Zoom in to see everything')).not.toBeOnTheScreen(),
    );
  });
});

describe('split', () => {
  it.each([
    ['plan', 'perspective'],
    ['perspective', 'plan'],
  ] as const)('passes a move of the %s pane to the %s pane, and not back', async (moved, other) => {
    const app = await renderSplit();
    const { moveCount } = getBasemap(app, moved);

    moveBasemap(app, { center: translatePosition(TEST_ORIGIN, 30, 40) }, moved);

    await waitForCenter(app, 30, 40, other);
    expect(getBasemap(app, moved).moveCount).toBe(moveCount);
  });

  it('highlights the selection in both panes', async () => {
    const app = await renderSplit();

    tapBasemap(app, 1, 0);

    expect(getBasemap(app, 'plan').props.highlights).toMatchObject([{ kind: 'line' }]);
    expect(getBasemap(app, 'perspective').props.highlights).toMatchObject([{ kind: 'line' }]);
  });

  it('replaces the pitched map with the below-ground view', async () => {
    const { device, user } = await renderSplit();

    await user.press(screen.getByRole('switch', { name: 'Below ground' }));

    expect(screen.getByLabelText('Below-ground view')).toBeOnTheScreen();
    expect(device.services.basemap.mountedMaps.size).toBe(1);
  });
});

describe('fallback', () => {
  it('draws on grey when the tiles do not load, and can try again', async () => {
    const { device } = await renderGasMap(({ services }) => {
      services.basemap.areTilesAvailable = false;
    });

    expect(await screen.findByLabelText(FALLBACK_MAP_LABEL)).toBeOnTheScreen();
    await pressButton('Retry');

    expect(device.services.basemap.mountedMaps.size).toBe(1);
  });

  it('draws on grey once the connection is lost', async () => {
    const { device } = await renderGasMap();

    await act(async () => device.setAirplaneMode(true));

    expect(screen.getByLabelText(FALLBACK_MAP_LABEL)).toBeOnTheScreen();
    expect(device.services.basemap.mountedMaps.size).toBe(0);
  });

  it('mounts no Google map in the demo', async () => {
    const { device, user } = await renderApp(await createTestDevice());
    await openDemoMap();

    await pressButton('Open 2D');
    await user.press(await screen.findByRole('radio', { name: '2D + 3D' }));

    expect(screen.getByLabelText('Below-ground view')).toBeOnTheScreen();
    expect(device.services.basemap.mountCount).toBe(0);
  });
});

it('hides AR on a device that does not support it', async () => {
  await renderGasMap(({ services }) => services.motion.setAvailable(false));

  expect(screen.queryByRole('button', { name: 'Switch to AR' })).not.toBeOnTheScreen();
});
