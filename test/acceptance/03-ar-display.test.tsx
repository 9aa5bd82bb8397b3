import { screen } from '@testing-library/react-native';

import { translatePosition } from '@/domain/geodesy/groundOffsets';

import { buildFeature, buildSimpleRenderer, TEST_ORIGIN } from '../builders/layerBuilders';
import { openAr, openMap, renderSignedInApp } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { tapMapPosition, waitForDrawnLayer } from '../support/sceneActions';

/** Opens AR on one purple line that runs north, 2 m east of the user. */
async function openLineMapInAr() {
  const device = await createTestDevice();
  const features = [buildFeature({ attributes: { Material: 'Cast iron' } })];
  const renderer = buildSimpleRenderer({ color: [140, 60, 200, 255] });
  device.portal.publishWebMap({
    title: 'One line',
    layers: [{ name: 'Reclaimed water', features, renderer }],
  });
  await renderSignedInApp(device);
  await openMap('One line');
  await openAr();
  return device;
}

it("draws a line in the colour of its layer's renderer", async () => {
  const device = await openLineMapInAr();

  const drawnLayer = await waitForDrawnLayer(device, 'Reclaimed water');

  expect(drawnLayer).toMatchObject({ colors: [[140, 60, 200]], segmentCount: 1 });
});

it('shows the record of a line that the user taps', async () => {
  const device = await openLineMapInAr();
  await waitForDrawnLayer(device, 'Reclaimed water');

  await tapMapPosition(device, translatePosition(TEST_ORIGIN, 2, 10), -1);

  expect(await screen.findByText('Material')).toBeOnTheScreen();
});
