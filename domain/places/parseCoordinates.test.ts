import { parseCoordinates } from './parseCoordinates';

describe('parseCoordinates', () => {
  it.each([
    '49.494, -119.603',
    '49.494,-119.603',
    '٤٩٫٤٩٤, -١١٩٫٦٠٣',
    '  49.494   -119.603 ',
    '49.494\t-119.603',
    '(49.494, -119.603)',
    '49.494, −119.603',
    '49.494, –119.603.',
    '+49.494 / -119.603',
    '49,494 -119,603',
    '49,494; -119,603',
    '49,494, -119,603',
    '49,494,-119,603',
    '49.494N 119.603W',
    '49.494° n, 119.603° w',
    'N49.494 W119.603',
    '119.603 W, 49.494 N',
    '49.494 N, -119.603 W',
    'Lat: 49.494, Long: -119.603',
    'longitude=-119.603 latitude=49.494',
    `49°29'38.4"N 119°36'10.8"W`,
    '49° 29′ 38.4″ N, 119° 36′ 10.8″ W',
    '49º29’38,4”N 119º36’10,8”W',
    `49°29'38.4''N 119°36'10.8''W`,
    '49 29 38.4 -119 36 10.8',
    '49-29-38.4N 119-36-10.8W',
    `N 49° 29.64' W 119° 36.18'`,
    '49 29.64, -119 36.18',
  ])('reads %j as 49.494° north, 119.603° west', (text) => {
    expect(parseCoordinates(text)).toEqual({
      status: 'valid',
      position: { lat: expect.closeTo(49.494, 9), lon: expect.closeTo(-119.603, 9) },
    });
  });

  it.each([
    ['33.8688 S 151.2093 E', -33.8688, 151.2093],
    ['48,8584,2,2945', 48.8584, 2.2945],
    ['51 30 -0 30', 51.5, -0.5],
    ['48 51 2 18', 48.85, 2.3],
    ['49, -119', 49, -119],
  ])('reads %j as %d, %d', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({
      status: 'valid',
      position: { lat: expect.closeTo(lat, 9), lon: expect.closeTo(lon, 9) },
    });
  });

  it.each([
    ['-119.603, 49.494', 'latitudeRange'],
    ['49.494, -219.603', 'longitudeRange'],
    ['311520.5, 5485630.2', 'projected'],
    [`49°69'N 119°36'W`, 'minutesRange'],
    ['-49.494 N, 119.603 W', 'conflictingSign'],
    ['49.494 N, 19.603 S', 'sameAxis'],
    ['49.494 S 19.603', 'ambiguous'],
    ['49,5,119', 'ambiguous'],
    ['49 29 19.6', 'ambiguous'],
    ['49.494', 'unreadable'],
    ['49.494, -119.603, 344', 'unreadable'],
    ['49.49.4, -119.603', 'unreadable'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseCoordinates(text)).toEqual({ status: 'invalid', problem });
  });

  it.each([
    '',
    'City Hall',
    '12 Main St',
    '1.5 Mile Road',
    '90210',
    '12345-6789',
    '450 S 900 E',
    'N1 9GU',
    '東京',
  ])('leaves %j to the locator', (text) => {
    expect(parseCoordinates(text)).toEqual({ status: 'notCoordinates' });
  });
});
