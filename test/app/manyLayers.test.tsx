import { fireEvent, screen } from '@testing-library/react-native';

import { openAr, openMap, pressButton, renderSignedInApp } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { waitForLayers } from '../support/mapActions';
import { buildValves, MAP_TITLE } from '../support/mapFixture';

const LAYER_COUNT = 30;

async function openMapWithManyLayers() {
  const device = await createTestDevice();
  const layers = Array.from({ length: LAYER_COUNT }, (_, index) => ({
    name: `Valves ${index + 1}`,
    features: buildValves(1),
  }));
  device.portal.publishWebMap({ title: MAP_TITLE, layers });
  await renderSignedInApp(device);
  await openMap(MAP_TITLE);
}

async function openLayersSheet() {
  await openMapWithManyLayers();
  await openAr();
  await waitForLayers();
  await pressButton('Layers');
}

describe.each([
  ['Map Detail', openMapWithManyLayers],
  ['the Layers sheet', openLayersSheet],
])('%s', (_name, openList) => {
  it('does not mount the layers far below the view', async () => {
    await openList();

    expect(screen.getByLabelText('Valves 30 opacity')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Valves 1 opacity')).not.toBeOnTheScreen();
  });

  it('renders only the layer whose opacity changes', async () => {
    await openList();
    const changedSlider = screen.getByLabelText('Valves 30 opacity');
    const otherSlider = screen.getByLabelText('Valves 29 opacity');
    const initialProps = otherSlider.props;

    fireEvent(changedSlider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(changedSlider).toHaveAccessibilityValue({ now: 95 });
    expect(Object.is(otherSlider.props, initialProps)).toBe(true);
  });
});
