import { buildArcgisError } from '@/test/server/arcgisBuilders';
import { REST_PATH, startTestBackend } from '@/test/server/testBackend';

const CITY_HALL = { candidates: [{ address: 'City Hall', location: { x: -119.5, y: 49.9 } }] };

/** Gives the portal one locator for each reply, at `/0`, `/1` and so on. */
async function startWithLocators(...replies: object[]) {
  const backend = await startTestBackend();
  const { portal } = backend;
  const geocode = replies.map((_reply, index) => ({ url: `${portal.origin}/${index}` }));
  portal.setReply(`${REST_PATH}/portals/self`, { helperServices: { geocode } });
  replies.forEach((reply, index) => portal.setReply(`/${index}/findAddressCandidates`, reply));
  return backend;
}

describe('GET /places', () => {
  it("returns the candidates of the portal's locator", async () => {
    const { sendRequest } = await startWithLocators(CITY_HALL);

    expect((await sendRequest('/places?q=hall')).body).toEqual({
      places: [{ name: 'City Hall', lat: 49.9, lon: -119.5 }],
    });
  });

  it('biases the search to the position in near', async () => {
    const { portal, sendRequest } = await startWithLocators(CITY_HALL);

    await sendRequest('/places?q=Main%20%26%205th&near=-119.4,49.8');

    expect(portal.requests.at(-1)?.parameters).toMatchObject({
      singleLine: 'Main & 5th',
      location: '-119.4,49.8',
    });
  });

  it('uses the input name of a custom locator', async () => {
    const { portal, sendRequest } = await startWithLocators(CITY_HALL);
    portal.setReply('/0', { singleLineAddressField: { name: 'Single Line Input' } });

    await sendRequest('/places?q=hall');

    expect(portal.requests.at(-1)?.parameters['Single Line Input']).toBe('hall');
  });

  it('returns the results of one locator when another fails', async () => {
    const { sendRequest } = await startWithLocators(buildArcgisError(500), CITY_HALL);

    expect((await sendRequest('/places?q=hall')).body.places).toHaveLength(1);
  });

  it('fails instead of finding nothing when a locator fails', async () => {
    const { sendRequest } = await startWithLocators({ candidates: [] }, buildArcgisError(500));

    expect((await sendRequest('/places?q=hall')).status).toBe(502);
  });

  it('answers 404 when the portal has no locator', async () => {
    const { sendRequest } = await startWithLocators();

    expect((await sendRequest('/places?q=hall')).status).toBe(404);
  });
});
