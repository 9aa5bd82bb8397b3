import { act, screen, waitFor } from '@testing-library/react-native';

import { translatePosition } from '@/domain/geodesy/groundOffsets';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import { openMap, pressButton, pressDialogButton } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { moveBasemap, renderMap2d, waitForCenter, waitForLayers } from '../support/mapActions';
import {
  DOWNLOADED_MAP_TITLE,
  renderDownloadArea,
  renderDownloadedMap,
} from '../support/offlineActions';
import type { RenderedApp } from '../support/renderApp';

async function openMapOffline({ device }: RenderedApp): Promise<void> {
  await act(async () => device.setAirplaneMode(true));
  await pressButton('Open 2D');
}

async function showAreaOffline({ device }: RenderedApp): Promise<void> {
  await act(async () => device.setAirplaneMode(true));
  await pressButton('Show area');
  await waitForLayers();
}

describe('choosing an area', () => {
  it('downloads the framed area', async () => {
    await renderDownloadedMap();

    expect(screen.getByText(/^0\.94 km² · [\d.]+ [kM]B · /)).toBeOnTheScreen();
  });

  it("starts from the 2D map's current extent", async () => {
    const app = await renderMap2d(undefined, DOWNLOADED_MAP_TITLE);
    moveBasemap(app, { center: translatePosition(TEST_ORIGIN, 200, -300), metersPerPx: 1 });

    await pressButton('Legend and map options');
    await pressButton('Download this area');

    await screen.findByText('Estimated size');
    await waitForCenter(app, 200, -300);
  });

  it('refuses more than 25 km² with the numbers', async () => {
    const app = await renderDownloadArea();

    moveBasemap(app, { metersPerPx: 13.2 });

    expect(
      await screen.findByText(/^This area is 40\.\d km² and the limit is 25\.0 km²/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  it('shrinks a refused area to just under the limit', async () => {
    moveBasemap(await renderDownloadArea(), { metersPerPx: 13.2 });

    await pressButton('Shrink');

    expect(await screen.findByText('24.5 km²')).toBeOnTheScreen();
  });

  it('refuses when storage is short, with the numbers', async () => {
    const device = await createTestDevice();
    device.services.files.freeBytes = 5000;

    await renderDownloadArea(device);

    expect(
      await screen.findByText(/needs [\d.]+ [kM]B of free storage and this device has 5 kB/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });
});

describe('package card', () => {
  it('cancels a running download', async () => {
    const { device } = await renderDownloadArea();
    await screen.findByRole('button', { name: 'Download', disabled: false });
    device.proxy.setFaultSelector((url) =>
      url.includes('/features') ? new Promise(() => {}) : null,
    );

    await pressButton('Download');
    await screen.findByRole('progressbar', { name: 'Download progress' });
    await pressButton('Cancel download');

    expect(await screen.findByRole('button', { name: 'Download for offline' })).toBeOnTheScreen();
  });

  it('retries a failed download', async () => {
    const { device } = await renderDownloadArea();
    await screen.findByRole('button', { name: 'Download', disabled: false });
    device.proxy.setFaultSelector((url) => (url.includes('/features') ? 'notFound' : null));

    await pressButton('Download');
    await screen.findByText('Download failed');
    device.proxy.setFaultSelector(null);
    await pressButton('Retry download');

    expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
  });

  it('deletes a copy after naming what is lost', async () => {
    await renderDownloadedMap();

    await pressButton('Delete offline copy');
    expect(screen.getByText(/^This removes 0\.94 km² of map data/)).toBeOnTheScreen();
    await pressDialogButton('Delete');

    expect(await screen.findByRole('button', { name: 'Download for offline' })).toBeOnTheScreen();
  });
});

describe('a stale copy', () => {
  async function renderStaleMap(): Promise<RenderedApp> {
    const app = await renderDownloadedMap();
    app.device.portal.touchMap(DOWNLOADED_MAP_TITLE);
    await app.restart();
    await screen.findByText('Offline, out of date');
    await openMap(DOWNLOADED_MAP_TITLE);
    await screen.findByText(/^The map has changed since/);
    return app;
  }

  it('can be updated', async () => {
    await renderStaleMap();

    await pressButton('Update offline copy');

    expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
  });

  it('stays usable under a banner', async () => {
    await openMapOffline(await renderStaleMap());

    expect(await screen.findByText('This offline copy is out of date')).toBeOnTheScreen();
  });
});

describe('the 2D map offline', () => {
  it('shows the age of the data', async () => {
    await openMapOffline(await renderDownloadedMap());

    expect(await screen.findByText('Offline · data saved just now')).toBeOnTheScreen();
  });

  it('counts the layers as complete after Show area', async () => {
    await showAreaOffline(await renderDownloadedMap());

    await pressButton('Layers');

    expect(await screen.findAllByText('Saved copy')).not.toHaveLength(0);
    expect(screen.queryByText('Partial')).not.toBeOnTheScreen();
  });

  it('says where the view leaves the download, and counts no layer as complete', async () => {
    await showAreaOffline(await renderDownloadedMap());

    await pressButton('Zoom out');

    expect(await screen.findByText('Not downloaded past the dashed line')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^0 of/, busy: false })).toBeOnTheScreen();
  });

  it('says when a view runs past data that was only browsed', async () => {
    const app = await renderMap2d();
    await waitForLayers();
    await act(async () => app.device.setAirplaneMode(true));

    for (let step = 0; step < 4; step++) await pressButton('Zoom out');

    expect(await screen.findByText('Saved data ends in or near this view')).toBeOnTheScreen();
  });

  it('says when nothing is downloaded here, and leads to the nearest area', async () => {
    const app = await renderDownloadedMap();
    await openMapOffline(app);

    await app.user.paste(await screen.findByLabelText('Search for a place'), '50.1, -119.4');
    await pressButton(/Go to these coordinates/);
    await screen.findByText('No data downloaded here');
    await pressButton('Nearest area');

    await waitFor(() =>
      expect(screen.queryByText('No data downloaded here')).not.toBeOnTheScreen(),
    );
  });
});
