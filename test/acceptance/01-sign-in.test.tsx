import { screen } from '@testing-library/react-native';

import { pressButton, renderSignedInApp } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { renderApp } from '../support/renderApp';

async function signInAt(getUrl: (portalUrl: string) => string) {
  const { user, device } = await renderApp(await createTestDevice());
  await user.paste(
    screen.getByLabelText('Organisation URL (optional)'),
    getUrl(device.portal.portalUrl),
  );
  await pressButton('Sign in with organisation account');
}

it("lists the user's web maps after sign-in on a fresh install", async () => {
  await renderApp(await createTestDevice());

  await pressButton('Sign in with organisation account');

  expect(await screen.findByText('Downtown utilities')).toBeOnTheScreen();
  expect(screen.queryByText('Valve inspections')).not.toBeOnTheScreen();
});

it('stays signed in after a restart', async () => {
  const app = await renderSignedInApp();

  await app.restart();

  expect(await screen.findByText('Downtown utilities')).toBeOnTheScreen();
});

it('accepts an organisation URL with capitals, spaces and a page path', async () => {
  await signInAt((portalUrl) => `  ${portalUrl.toUpperCase()}/home/index.html `);

  expect(await screen.findByText('Downtown utilities')).toBeOnTheScreen();
});

it.each([
  ['http://yourcity.maps.arcgis.com', /must start with https/],
  ['https://gis.städte.example', /not an ArcGIS organisation/],
])('names the cause when %s is refused', async (url, expectedCause) => {
  await signInAt(() => url);

  expect(await screen.findByText('Sign-in failed – check your organisation URL')).toBeOnTheScreen();
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
});
