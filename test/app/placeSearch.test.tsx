import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../support/appActions';
import { getBasemap, moveBasemap, renderMap2d, waitForCenter } from '../support/mapActions';
import type { RenderedApp } from '../support/renderApp';

async function searchPlace({ user }: RenderedApp, text: string): Promise<void> {
  await user.paste(screen.getByLabelText('Search for a place'), text);
}

function listPlaceQueries({ device }: RenderedApp): Record<string, string>[] {
  const urls = device.proxy.requestUrls.filter((url) => url.startsWith('/places'));
  return urls.map((url) => Object.fromEntries(new URLSearchParams(url.split('?')[1])));
}

describe('place search', () => {
  it('centres the map on the chosen place', async () => {
    const app = await renderMap2d();

    await searchPlace(app, 'city hall');
    await pressButton(/City Hall, Main Street/);

    await waitForCenter(app, 30, 100);
  });

  it('closes its results when the map moves', async () => {
    const app = await renderMap2d();
    await searchPlace(app, 'city hall');
    await screen.findByRole('button', { name: /City Hall, Main Street/ });

    await pressButton('Zoom out');

    expect(screen.queryByRole('button', { name: /City Hall, Main Street/ })).not.toBeOnTheScreen();
  });

  it('marks the chosen place', async () => {
    const app = await renderMap2d();

    await searchPlace(app, 'city hall');
    await pressButton(/City Hall, Main Street/);

    expect(getBasemap(app).props.place).toMatchObject({ name: 'City Hall, Main Street' });
  });

  it('names the chosen place in the field', async () => {
    await searchPlace(await renderMap2d(), 'city hall');

    await pressButton(/City Hall, Main Street/);

    expect(screen.getByLabelText('Search for a place')).toHaveDisplayValue(
      'City Hall, Main Street',
    );
  });

  it("biases the search to the map's centre", async () => {
    const app = await renderMap2d();
    moveBasemap(app, { center: { lat: 49.9, lon: -119.5 } });

    await searchPlace(app, ' pump station ');
    await screen.findByText('Lakeshore pump station');

    expect(listPlaceQueries(app)).toEqual([{ q: 'pump station', near: '-119.500,49.900' }]);
  });

  it('says when nothing matches', async () => {
    await searchPlace(await renderMap2d(), 'Atlantis');

    expect(await screen.findByText(/^No place matches that/)).toBeOnTheScreen();
  });

  it('names the cause of a failure and retries', async () => {
    const app = await renderMap2d();
    app.device.proxy.setFaultSelector((url) => (url.startsWith('/places') ? 'disconnect' : null));

    await searchPlace(app, 'city hall');
    await screen.findByText(/^Search failed. The server cannot be reached/);
    app.device.proxy.setFaultSelector(null);
    await pressButton('Retry');

    expect(await screen.findByText('City Hall, Main Street')).toBeOnTheScreen();
  });

  it('goes to typed coordinates offline', async () => {
    const app = await renderMap2d();
    await act(async () => app.device.setAirplaneMode(true));

    await searchPlace(app, '49.494, -119.603');
    await pressButton(/49.494000° N, 119.603000° W/);
    await act(async () => app.device.setAirplaneMode(false));

    expect(getBasemap(app).viewport.center).toEqual({ lat: 49.494, lon: -119.603 });
    expect(listPlaceQueries(app)).toEqual([]);
  });

  it('explains that names need a connection', async () => {
    const app = await renderMap2d();
    await act(async () => app.device.setAirplaneMode(true));

    await searchPlace(app, 'city hall');

    expect(screen.getByText(/^Place names need a connection/)).toBeOnTheScreen();
  });

  it('refuses swapped coordinates with the cause', async () => {
    await searchPlace(await renderMap2d(), '-119.603, 49.494');

    expect(screen.getByText(/comes before the longitude/)).toBeOnTheScreen();
  });
});
