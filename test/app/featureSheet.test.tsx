import { act, screen, userEvent, within } from '@testing-library/react-native';

import type { LayerInput } from '@/dev/portal/content/inferLayer';
import { translatePosition } from '@/domain/geodesy/groundOffsets';

import { buildMainGeometry } from '../builders/geometryBuilders';
import { buildFeature, TEST_ORIGIN } from '../builders/layerBuilders';
import { enterText, openMap, pressButton, renderSignedInApp } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { renderMap2d, tapBasemap, waitForLayers } from '../support/mapActions';
import type { RenderedApp } from '../support/renderApp';
import { tapMapPosition } from '../support/sceneActions';
import {
  moveDevice,
  moveReceiver,
  renderAr,
  renderArWithReceiver,
  saveEastNudge,
} from '../support/toolActions';

async function tapAsset(app: RenderedApp, eastM: number, northM: number) {
  await waitForLayers();
  tapBasemap(app, eastM, northM);
  await screen.findByRole('button', { name: 'Add to report' });
}

describe('Feature sheet', () => {
  it('gives the distance without the nudge', async () => {
    const app = await renderArWithReceiver();
    await saveEastNudge();

    await tapMapPosition(app.device, translatePosition(TEST_ORIGIN, -1.2, 5), -1.5);

    expect(await screen.findByText('1.2 m')).toBeOnTheScreen();
  });

  it('adds 2 m to the accuracy of a position whose datum is unconfirmed', async () => {
    const app = await renderMap2d();
    moveDevice(app, 0, 0, 0.01);

    await tapAsset(app, -1.2, 0);

    // The position's 2.02 m combines with the record's 0.6 m, and is rounded up.
    expect(await screen.findByText('±2.2 m')).toBeOnTheScreen();
  });

  it('steps to the next asset under the tap', async () => {
    await tapAsset(await renderMap2d(), 0.3, 10);
    await screen.findByRole('heading', { name: 'MH-20801' });

    await pressButton(/^1 of \d here/);

    expect(screen.getByRole('heading', { name: /^SM-2080/ })).toBeOnTheScreen();
  });

  it('shows z as an elevation, with the depth as assumed', async () => {
    await tapAsset(await renderMap2d(undefined, 'Storm drainage'), -3.9, 0);

    expect(screen.getByText('342.10 m')).toBeOnTheScreen();
    expect(screen.getByText('Assumed depth')).toBeOnTheScreen();
  });

  it('says Inside once the user has walked into an area', async () => {
    const app = await renderArWithReceiver();
    await pressButton('2D');
    await screen.findByRole('button', { name: 'Zoom in' });
    await tapAsset(app, 5, 0);

    moveReceiver(app, 4, 0);

    expect(await screen.findByText('Inside')).toBeOnTheScreen();
  });

  it('keeps the attributes when the fix is lost', async () => {
    const app = await renderMap2d();
    await tapAsset(app, -1.2, 0);

    act(() => app.device.services.location.setPosition(null));

    await screen.findByText('Waiting for position');
    expect(screen.getByText('Ductile iron')).toBeOnTheScreen();
  });
});

describe('Nearby', () => {
  it('lists the assets by distance', async () => {
    await renderAr();

    await pressButton('Nearby');

    const titles = screen.getAllByText(/^[A-Z]+-\d+$/).map(({ props }) => props.children);
    expect(titles.slice(0, 3)).toEqual(['SM-20801', 'WM-20801', 'GM-20801']);
  });

  it('gives distance and direction in the row that a screen reader reads', async () => {
    await renderAr();

    await pressButton('Nearby');

    expect(screen.getByRole('button', { name: 'MH-20801' })).toHaveTextContent(/10 m.*north/);
  });

  it('opens the Feature sheet from a row', async () => {
    await renderAr();
    await pressButton('Nearby');

    await pressButton(/MH-20801/);

    expect(screen.getByText('Reinforced concrete')).toBeOnTheScreen();
  });
});

describe('Layer settings', () => {
  const TRUNK_LAYER: LayerInput = {
    name: 'Trunk',
    features: [
      buildFeature({
        geometry: buildMainGeometry(20),
        attributes: { upelev: 342.35, depth: '4,5', diameter: '1200 mm' },
      }),
    ],
  };

  async function openLayerSettings() {
    const device = await createTestDevice();
    device.portal.publishWebMap({ title: 'Trunk sewer', layers: [TRUNK_LAYER] });
    const app = await renderSignedInApp(device);
    await openMap('Trunk sewer');
    await pressButton('Trunk settings');
    await screen.findByRole('button', { name: 'Use as depth' });
    return app;
  }

  async function openTrunkSheet(app: RenderedApp) {
    await pressButton('Done');
    await pressButton('Open 2D');
    await tapAsset(app, 20, 0);
  }

  it('ignores a suggested depth field that was not confirmed', async () => {
    await openTrunkSheet(await openLayerSettings());

    expect(screen.getByText('Assumed depth')).toBeOnTheScreen();
  });

  it('reads a confirmed depth field in the chosen unit, with its reference', async () => {
    const app = await openLayerSettings();
    await userEvent.press(
      within(screen.getByLabelText('Unit of depth')).getByRole('radio', { name: 'ft' }),
    );
    await pressButton('Use as depth');
    await userEvent.press(screen.getByRole('radio', { name: 'Invert' }));

    await openTrunkSheet(app);

    expect(screen.getByText('1.4 m')).toBeOnTheScreen();
    expect(screen.getByText('to invert')).toBeOnTheScreen();
  });

  it('warns when an elevation field is chosen as the depth', async () => {
    await openLayerSettings();
    await pressButton('Choose the depth field');

    await pressButton(/upelev/);

    expect(screen.getByText(/looks like an elevation/)).toBeOnTheScreen();
  });

  it('returns to the default depth offset', async () => {
    await openLayerSettings();
    await enterText('Assumed depth', '2,5');
    await screen.findByDisplayValue('2.50');

    await pressButton('Use the default');

    expect(await screen.findByDisplayValue('1.00')).toBeOnTheScreen();
  });
});
