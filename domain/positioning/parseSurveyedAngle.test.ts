import { parseSurveyedAngle } from './parseSurveyedAngle';

it.each([
  '-119.4960000',
  ' −119,4960000 ',
  '-١١٩٫٤٩٦٠٠٠٠',
  '119.4960000° w',
  'W119.4960000',
  '-119.4960000 W',
  `119°29'45.600"W`,
  '119° 29′ 45,600″ W',
  '-119 29.76000',
])('reads the longitude %s', (text) => {
  expect(parseSurveyedAngle(text, 'lon')).toEqual({
    status: 'valid',
    angleDeg: expect.closeTo(-119.496, 10),
  });
});

it('keeps the sign of less than one degree', () => {
  expect(parseSurveyedAngle('-0 30 00.000', 'lat')).toEqual({ status: 'valid', angleDeg: -0.5 });
});

it.each([
  ['', 'notACoordinate'],
  ['north', 'notACoordinate'],
  ['49.8880012 E', 'notACoordinate'],
  ['-49.8880012 N', 'notACoordinate'],
  ['49.8880012, -119.4960034', 'notACoordinate'],
  ['119.4960034', 'outOfRange'],
  ['49 61 00.000', 'outOfRange'],
  ['49.888', 'imprecise'],
])('refuses the latitude "%s" as %s', (text, status) => {
  expect(parseSurveyedAngle(text, 'lat')).toEqual({ status });
});
