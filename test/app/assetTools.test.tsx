import { act, screen } from '@testing-library/react-native';

import { buildPosition } from '../builders/layerBuilders';
import { pressButton } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { renderMap2d } from '../support/mapActions';
import { fillRequiredFields, openReport, sendReport } from '../support/reportActions';
import {
  addResultToReport,
  moveDevice,
  moveReceiver,
  openTool,
  renderAr,
  renderArWithReceiver,
  saveEastNudge,
  sendResult,
} from '../support/toolActions';

// Manhole MH-20801 is 0.3 m east and 10 m north of the user.
describe('Guide me', () => {
  it('emails the distance and direction with accuracy, source and time', async () => {
    const app = await renderAr();
    await openTool('Guide me', 'MH-20801');
    await screen.findByText('Straight ahead');

    const { body } = await sendResult(app);

    expect(body).toContain('MH-20801 (Manholes) is 10 m north');
    expect(body).toContain('Accuracy (95%): ±7.3 m');
    expect(body).toMatch(/Position source: device, ±3\.0 m\s+Time: .*UTC/);
  });

  it('plays a haptic on arriving within the accuracy', async () => {
    const app = await renderAr();
    await openTool('Guide me', 'MH-20801');

    moveDevice(app, 0.3, 6);

    await screen.findByText('You have arrived');
    expect(app.device.services.system.playedHaptics).toEqual(['success']);
  });

  it('gives a compass direction in 2D on a device without motion sensors', async () => {
    const device = await createTestDevice();
    device.services.motion.setAvailable(false);
    await renderMap2d(device);

    await openTool('Guide me', 'MH-20801');

    expect(await screen.findByText('Head north')).toBeOnTheScreen();
  });

  it('has no result to add once the fix is lost', async () => {
    const app = await renderAr();
    await openTool('Guide me', 'MH-20801');

    act(() => app.device.services.location.setPosition(null));

    expect(
      await screen.findByRole('button', { name: 'Add to report', disabled: true }),
    ).toBeOnTheScreen();
  });
});

// Water main WM-20801 runs north, 1.2 m west of the user.
describe('As-built check', () => {
  it('emails the offset without the nudge, and names the nudge', async () => {
    const app = await renderArWithReceiver();
    moveReceiver(app, -0.7, 0);
    await saveEastNudge();
    await openTool('As-built check', 'WM-20801');
    await pressButton('Start averaging');

    const { body } = await sendResult(app);

    expect(body).toContain('Outside tolerance: WM-20801 (Water mains), offset 0.50 m east');
    expect(body).toContain('Position source: receiver, RTK fixed, ±0.02 m');
    expect(body).toMatch(/Nudge in force: E \+0\.5 m.*\(not applied to this result\)/);
  });

  it('attaches the measured position as GeoJSON', async () => {
    const app = await renderAr();
    moveDevice(app, -1, 2);
    await openTool('As-built check', 'WM-20801');
    await pressButton('Start averaging');
    await addResultToReport();
    await app.restart();
    await openReport(/, Open, /);
    await fillRequiredFields();
    await app.user.press(screen.getByRole('switch', { name: 'Attach GIS data' }));

    const { attachments } = await sendReport(app);

    const geoJson = attachments.find(({ fileName }) => fileName.endsWith('.geojson'))!;
    const [{ geometry }] = JSON.parse(geoJson.content.toString()).features;
    expect(geometry.coordinates).toEqual(
      buildPosition(-1, 2).map((degrees) => expect.closeTo(degrees, 7)),
    );
  });

  it('cannot tell at phone accuracy', async () => {
    await renderAr();
    await openTool('As-built check', 'WM-20801');

    await pressButton('Start averaging');

    expect(await screen.findByText('Accuracy too low to tell')).toBeOnTheScreen();
  });

  it('says that it restarted when the fix drops to RTK float', async () => {
    const app = await renderArWithReceiver();
    await openTool('As-built check', 'WM-20801');
    await pressButton('Start averaging');
    await screen.findByText(/^Averaging: [1-9] of 10/);

    app.device.services.receiverTransport.setEpoch({ fixQuality: 'rtkFloat' });

    expect(await screen.findByText(/averaging started again/)).toBeOnTheScreen();
  });
});

// Easement ROW-20801 lies from 3 m to 7 m east of the user.
describe('Boundary check', () => {
  it('emails the side and the distance to the edge without the nudge', async () => {
    const app = await renderArWithReceiver();
    moveReceiver(app, 3.2, 0);
    await saveEastNudge();
    await openTool('Boundary check', 'ROW-20801');

    const { body } = await sendResult(app);

    expect(body).toContain('Inside: 0.20 m from the edge of ROW-20801 (Easements)');
  });

  it('is too close to tell at phone accuracy', async () => {
    await renderMap2d();

    await openTool('Boundary check', 'ROW-20801');

    expect(await screen.findByText('Too close to tell')).toBeOnTheScreen();
  });

  it('says when the layer of areas failed to load', async () => {
    const device = await createTestDevice();
    device.portal.failLayer('Easements');
    await renderAr(device);

    await openTool('Boundary check');

    expect(await screen.findByText(/^Missing or incomplete: .*Easements/)).toBeOnTheScreen();
  });
});
