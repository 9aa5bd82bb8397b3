import { act, screen, waitFor } from '@testing-library/react-native';

import { translatePosition } from '@/domain/geodesy/groundOffsets';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import {
  openAr,
  openDemoMap,
  openMap,
  pressButton,
  renderSignedInApp,
} from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { moveBasemap, renderMap2d } from '../support/mapActions';
import { renderApp, type RenderedApp } from '../support/renderApp';
import {
  moveDevice,
  openTool,
  renderAr,
  renderArWithReceiver,
  sendResult,
} from '../support/toolActions';

const CAMERA_HEIGHT_M = 1.5;

/** Points the crosshair at the ground `distanceM` away. */
function aimCrosshair({ device }: RenderedApp, headingDeg: number, distanceM: number) {
  const pitchDeg = (-Math.atan2(CAMERA_HEIGHT_M, distanceM) * 180) / Math.PI;
  act(() => device.services.motion.setAttitude({ headingDeg, pitchDeg }));
}

// From west to east the street has power (-2.8 m), water (-1.2), sewer (0.3) and gas (1.6).
describe('Cross-section', () => {
  it('emails each crossing, the spacing and the picture', async () => {
    const app = await renderArWithReceiver();
    await openTool('Cross-section');

    const { body, attachments } = await sendResult(app);

    expect(body).toContain('2. WM-20801 (Water mains): 1.2 m left, depth 1.5 m (recorded)');
    expect(body).toContain('Horizontally between centres, 2 to 3: 1.5 m ±0.85 m');
    expect(body).toContain('4. GM-20801 (Gas mains): 1.6 m right, depth 1.0 m (assumed)');
    expect(attachments.filter(({ fileName }) => fileName.endsWith('.jpg'))).toHaveLength(1);
  });

  it('names a failed layer in the email', async () => {
    const device = await createTestDevice();
    device.portal.failLayer('Gas mains');
    const app = await renderAr(device);
    await openTool('Cross-section');

    const { body } = await sendResult(app);

    expect(body).toMatch(/Missing layers: .*Gas mains/);
  });

  it('warns when the position cannot support the offsets', async () => {
    await renderAr();

    await openTool('Cross-section');

    expect(await screen.findByText('Lines may be ±7.3 m to either side')).toBeOnTheScreen();
  });

  it('draws the section line only while it is open', async () => {
    const { gl } = (await renderAr()).device.services;
    await openTool('Cross-section');
    await waitFor(() => expect(gl.getFrame().annotationSegmentCount).toBe(1));

    await pressButton('Close');

    await waitFor(() => expect(gl.getFrame().annotationSegmentCount).toBe(0));
  });

  it('says when no recorded line crosses', async () => {
    const app = await renderAr();
    await openTool('Cross-section');

    moveDevice(app, 40, 0);

    expect(await screen.findByText('No crossing found here')).toBeOnTheScreen();
  });

  it('does not call the section empty while a layer is loading', async () => {
    const app = await renderSignedInApp();
    app.device.portal.holdLayer('Gas mains');
    moveDevice(app, 40, 0);
    await openMap();
    await openAr();

    await openTool('Cross-section');

    await screen.findByText(/^Missing or incomplete: Fibre ducts\sStill loading 1 layer$/);
    expect(screen.getByText('Loading assets')).toBeOnTheScreen();
  });

  it('crosses the line nearest to the user without a heading, wherever the 2D map is', async () => {
    const device = await createTestDevice();
    device.services.motion.setAvailable(false);
    const app = await renderMap2d(device);
    moveBasemap(app, { center: translatePosition(TEST_ORIGIN, 5000, 0) });

    await openTool('Cross-section');

    await screen.findByText(/^Across the nearest line/);
    await screen.findByText('Missing or incomplete: Fibre ducts');
    expect(
      await screen.findByText(/^near the centre, depth 2\.4 m \(recorded\)/),
    ).toBeOnTheScreen();
  });

  it('works in the demo without a fix or a network', async () => {
    const device = await createTestDevice();
    device.services.location.setPosition(null);
    device.setAirplaneMode(true);
    await renderApp(device);
    await openDemoMap();
    await openAr();

    await openTool('Cross-section');

    expect(await screen.findByLabelText('4 lines cross the 10 m section')).toBeOnTheScreen();
  });
});

describe('Measure', () => {
  it('emails the distance between two snapped mains', async () => {
    const app = await renderAr();
    await openTool('Measure');
    aimCrosshair(app, 270, 1.3);
    await screen.findByText('On WM-20801 (Water mains)');
    await pressButton('Set point');
    aimCrosshair(app, 90, 1.7);
    await screen.findByText('On GM-20801 (Gas mains)');
    await pressButton('Set point');

    const { body } = await sendResult(app);

    expect(body).toContain('2.8 m ±0.85 m over 2 points');
  });

  it('measures from the last point to the crosshair on open ground', async () => {
    const app = await renderAr();
    await openTool('Measure');
    aimCrosshair(app, 90, 2.3);
    await screen.findByText('On the ground, 2.3 m away');
    await pressButton('Set point');

    aimCrosshair(app, 90, 4);

    expect(await screen.findByText('1.7 m')).toBeOnTheScreen();
  });

  it('sets no point above the horizon', async () => {
    const app = await renderAr();
    await openTool('Measure');

    act(() => app.device.services.motion.setAttitude({ pitchDeg: 5 }));

    await screen.findByText(/^Above the horizon/);
    expect(screen.getByRole('button', { name: 'Set point' })).toBeDisabled();
  });
});
