import { expectOriginDrawnEast } from '../support/positioningActions';
import { openLoadedAr, renderAr, saveEastNudge } from '../support/toolActions';

it('shifts the overlay 0.5 m east after five taps on east and Save', async () => {
  const app = await renderAr();
  await expectOriginDrawnEast(app, 0);

  await saveEastNudge();

  await expectOriginDrawnEast(app, 0.5);
});

it('still applies the offset when the app and the map are reopened', async () => {
  const app = await renderAr();
  await saveEastNudge();

  await app.restart();
  await openLoadedAr();

  await expectOriginDrawnEast(app, 0.5);
});
