import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_SNAPSHOT_URI } from '../fakes/fakeGl';
import { openAr, openMap, pressButton, renderSignedInApp } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { listFileNames } from '../support/listFileNames';
import { renderApp } from '../support/renderApp';
import {
  openReport,
  renderAppWithDraft,
  sendOpenDraft,
  startReport,
  takePhoto,
} from '../support/reportActions';
import { createStoredDraft } from '../support/reportScopeActions';
import { moveDevice } from '../support/toolActions';

async function renderArView() {
  const app = await renderSignedInApp();
  await openMap('Main Street as-builts');
  await openAr();
  return app;
}

async function openCameraWithOverlay() {
  await pressButton('Camera');
  return screen.findByRole('switch', { name: 'Overlay', checked: true });
}

async function pressShutter() {
  await pressButton('Shutter');
  await screen.findByText(/^Photo added to/);
}

async function renderCameraOfDraft(photoCount = 0) {
  const { device } = await renderAppWithDraft(photoCount);
  await openReport(/^Valve check/);
  await pressButton('Take photo');
  return device;
}

describe('from AR View', () => {
  it('stacks the overlay on the still photo and returns', async () => {
    const { camera, photos } = (await renderArView()).device.services;
    await openCameraWithOverlay();

    await pressShutter();

    expect(photos.loadedUris).toEqual([camera.stillPhoto.uri, FAKE_SNAPSHOT_URI]);
    expect(await screen.findByRole('button', { name: 'Nudge' })).toBeOnTheScreen();
  });

  it("draws the viewfinder's labels into the photo", async () => {
    const { photos } = (await renderArView()).device.services;
    photos.captureJpeg = () => new Promise(() => {});
    await openCameraWithOverlay();
    await screen.findByText('1.5 m deep', { includeHiddenElements: true });

    await pressButton('Shutter');

    expect(
      await screen.findByTestId('photo-labels', { includeHiddenElements: true }),
    ).toHaveTextContent(/1\.5 m deep/);
  });

  it('keeps the warnings of the overlay', async () => {
    const app = await renderArView();
    await openCameraWithOverlay();

    moveDevice(app, 0, 0, 20);

    expect(await screen.findByText(/^Low accuracy/)).toBeOnTheScreen();
  });

  it('refuses to stack a portrait overlay on a landscape still', async () => {
    const { camera, photos } = (await renderArView()).device.services;
    camera.stillPhoto = { ...camera.stillPhoto, widthPx: 4032, heightPx: 3024 };
    await openCameraWithOverlay();

    await pressButton('Shutter');

    expect(await screen.findByText(/overlay would not line up/)).toBeOnTheScreen();
    expect(photos.loadedUris).toEqual([]);
  });

  it('leaves the overlay out when it is switched off', async () => {
    const { device, user } = await renderArView();
    await user.press(await openCameraWithOverlay());

    await pressShutter();

    expect(device.services.photos.loadedUris).toEqual([device.services.camera.stillPhoto.uri]);
  });

  it('starts without the overlay when Settings says so', async () => {
    const { device, app } = await createStoredDraft();
    await app.settingsStore.getState().updateSettings({ isPhotoOverlayEnabled: false });
    await app.close();
    await renderApp(device);
    await openMap('Main Street as-builts');
    await openAr();

    await pressButton('Camera');

    expect(await screen.findByRole('switch', { name: 'Overlay' })).not.toBeChecked();
  });

  it('deletes the temporary images', async () => {
    const { camera, files } = (await renderArView()).device.services;
    const deleteTemporaryFile = jest.spyOn(files, 'deleteTemporaryFile');
    await openCameraWithOverlay();

    await pressShutter();

    expect(deleteTemporaryFile.mock.calls.flat()).toEqual(
      expect.arrayContaining([camera.stillPhoto.uri, FAKE_SNAPSHOT_URI]),
    );
  });

  it('reports the nudge beside coordinates that do not include it', async () => {
    const app = await renderArView();
    await pressButton('Nudge');
    await pressButton(/east/i);
    await pressButton('Save');
    await openCameraWithOverlay();
    await pressShutter();

    const { body } = await sendOpenDraft(app);

    expect(body).toContain('Coordinates: 49.8880000, -119.4960000');
    expect(body).toContain('Overlay moved by hand (nudge): E +0.1 m');
  });

  it('refuses the 21st photo and says why', async () => {
    await renderAppWithDraft(20);
    await openMap('Main Street as-builts');
    await openAr();

    await pressButton('Camera');

    expect(await screen.findByText(/^A report holds 20 photos at most/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
  });
});

describe('from the editor', () => {
  it('offers the overlay of the map viewed last', async () => {
    await renderArView();
    await pressButton('Back');
    await pressButton('Back');
    await startReport();

    await pressButton('Take photo');

    expect(await screen.findByRole('switch', { name: 'Overlay' })).toBeOnTheScreen();
  });

  it('takes one photo for a double tap', async () => {
    const device = await renderCameraOfDraft();
    const shutter = await screen.findByRole('button', { name: 'Shutter' });

    fireEvent.press(shutter);
    fireEvent.press(shutter);

    await screen.findByRole('button', { name: 'View photo 1' });
    expect(listFileNames(device.directories.documents)).toHaveLength(1);
  });

  it('takes a photo without location permission', async () => {
    const device = await createTestDevice();
    device.services.permissions.statuses.location = 'denied';
    const app = await renderSignedInApp(device);
    await startReport();

    await takePhoto();

    expect((await sendOpenDraft(app)).body).toContain('Coordinates: no position was available');
  });

  it('refuses a photo when storage is low', async () => {
    const device = await renderCameraOfDraft();
    device.services.files.freeBytes = 1_000_000;

    await pressButton('Shutter');

    expect(await screen.findByText(/too little storage for a photo/)).toBeOnTheScreen();
  });

  it('says so when the disk fills during the capture', async () => {
    const device = await renderCameraOfDraft();
    device.services.files.setDiskFull(true);

    await pressButton('Shutter');

    expect(await screen.findByText(/^This device is out of storage/)).toBeOnTheScreen();
  });

  it('stores no photo when the still image does not load', async () => {
    const device = await renderCameraOfDraft();
    device.services.photos.loadError = new Error('Cannot decode the image');

    await pressButton('Shutter');

    await screen.findByText(/^That did not work/);
    expect(listFileNames(device.directories.documents)).toEqual([]);
  });
});
