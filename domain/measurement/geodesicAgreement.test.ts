import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import type { Geometry } from '@/contract/geometry';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { findNearestPoint } from '@/domain/geometry/nearestPoint';
import { findNearestFeatures } from '@/domain/layers/nearestFeatures';
import { averageFixes } from '@/domain/positioning/fixAveraging';
import { buildAsset, buildLayerOf, buildViewpoint } from '@/test/builders/measurementBuilders';
import { buildRtkFix } from '@/test/builders/positioningBuilders';
import { computeGeodesicDistanceM } from '@/test/support/geodesics';

import { checkAsBuilt } from './asBuiltCheck';
import { checkBoundary } from './boundaryCheck';
import { computeCrossSection } from './crossSection';
import { createProjectedPoint, measureGroundDistance } from './groundDistance';
import { computeGuidance } from './guidance';
import { createSectionLine } from './sectionLine';

const TOLERANCE_M = 0.005;
const PARAMETERS = { seed: 8, numRuns: 200 };

function generateDecimals(min: number, max: number) {
  return fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9);
}

const bearings = generateDecimals(0, 360);
const distances = generateDecimals(0.01, 200);
const antimeridianLons = fc.oneof(
  generateDecimals(179.9995, 180),
  generateDecimals(-180, -179.9995),
);
const REGIONS = {
  'in the northern hemisphere': { lat: generateDecimals(0, 84), lon: generateDecimals(-180, 180) },
  'in the southern hemisphere': { lat: generateDecimals(-84, 0), lon: generateDecimals(-180, 180) },
  'across the antimeridian': { lat: generateDecimals(-75, 75), lon: antimeridianLons },
};

/** Returns the end of a geodesic and its bearing there. */
function solveDirect({ lat, lon }: LatLon, bearingDeg: number, distanceM: number) {
  const { lat2, lon2, azi2 } = Geodesic.WGS84.Direct(lat, lon, bearingDeg, distanceM);
  return { lat: lat2!, lon: lon2!, bearingDeg: azi2! };
}

function buildPoint({ lat, lon }: LatLon): Geometry {
  return { type: 'Point', coordinates: [lon, lat] };
}

function buildLineThrough(center: LatLon, bearingDeg: number, halfLengthM: number): Geometry {
  const ends = [-halfLengthM, halfLengthM].map((lengthM) =>
    solveDirect(center, bearingDeg, lengthM),
  );
  return { type: 'LineString', coordinates: ends.map(({ lat, lon }) => [lon, lat]) };
}

function expectAgreement(actualM: number, expectedM: number) {
  expect(Math.abs(actualM - expectedM)).toBeLessThan(TOLERANCE_M);
}

describe.each(Object.entries(REGIONS))('agreement with GeographicLib %s', (_region, fields) => {
  const origins = fc.record(fields);

  it('guides to a point', () => {
    fc.assert(
      fc.property(origins, bearings, distances, (position, bearingDeg, distanceM) => {
        const valve = solveDirect(position, bearingDeg, distanceM);

        const { target } = computeGuidance(
          buildAsset(buildPoint(valve)),
          buildViewpoint({ position }),
        );

        const destination = solveDirect(position, target.bearingDeg, target.distanceM);
        expectAgreement(computeGeodesicDistanceM(destination, valve), 0);
      }),
      PARAMETERS,
    );
  });

  it('finds the foot of the perpendicular on a segment of up to 10 km', () => {
    const halfLengths = generateDecimals(0.1, 5000);
    fc.assert(
      fc.property(
        origins,
        bearings,
        distances,
        halfLengths,
        (origin, bearingDeg, distanceM, halfLengthM) => {
          const foot = solveDirect(origin, bearingDeg, distanceM);

          const nearest = findNearestPoint(
            buildLineThrough(foot, foot.bearingDeg + 90, halfLengthM),
            origin,
          );

          expectAgreement(nearest.distanceM, distanceM);
          expectAgreement(computeGeodesicDistanceM(nearest, foot), 0);
        },
      ),
      PARAMETERS,
    );
  });

  it('ranks the nearest features', () => {
    const vectorLists = fc.array(fc.tuple(bearings, distances), { minLength: 12, maxLength: 12 });
    fc.assert(
      fc.property(origins, vectorLists, (origin, vectors) => {
        const lines = vectors.map(([bearingDeg, distanceM], index) => {
          const foot = solveDirect(origin, bearingDeg, distanceM);
          return buildLineThrough(foot, foot.bearingDeg + 90, 2 ** index);
        });
        const expectedM = vectors
          .map(([, distanceM]) => distanceM)
          .sort((left, right) => left - right);

        const nearest = findNearestFeatures([buildLayerOf(lines)], origin, 3);

        [0, 1, 2].forEach((rank) =>
          expectAgreement(nearest[rank].nearestPoint.distanceM, expectedM[rank]),
        );
      }),
      PARAMETERS,
    );
  });

  it('measures the as-built offset from the mean of the fixes', () => {
    fc.assert(
      fc.property(origins, bearings, distances, (origin, bearingDeg, distanceM) => {
        const asset = buildAsset(buildPoint(solveDirect(origin, bearingDeg, distanceM)));
        const samples = [0, 90, 180, 270].map((directionDeg) => {
          const { lat, lon } = solveDirect(origin, directionDeg, 5);
          return { fix: buildRtkFix({ lat, lon }), groundPoint: null };
        });

        const check = checkAsBuilt(asset, averageFixes(samples), 0.3);

        expectAgreement(check.offsetM, distanceM);
      }),
      PARAMETERS,
    );
  });

  it('measures the distance to the edge from inside a square', () => {
    fc.assert(
      fc.property(origins, bearings, distances, (position, rotationDeg, halfSideM) => {
        const ring = [0, 90, 180, 270]
          .map((angleDeg) => solveDirect(position, rotationDeg + angleDeg, halfSideM * Math.SQRT2))
          .map(({ lat, lon }) => [lon, lat]);

        const { edge } = checkBoundary(
          { type: 'Polygon', coordinates: [ring] },
          buildViewpoint({ position }),
        );

        expect(edge.isInside).toBe(true);
        expectAgreement(edge.distanceM, halfSideM);
      }),
      PARAMETERS,
    );
  });

  it('measures the offset of a line in a cross-section', () => {
    const offsets = generateDecimals(-200, 200);
    fc.assert(
      fc.property(origins, bearings, offsets, (position, headingDeg, offsetM) => {
        const foot = solveDirect(position, headingDeg + 90, offsetM);
        const layers = [buildLayerOf([buildLineThrough(foot, foot.bearingDeg - 90, 50)])];
        const line = createSectionLine(layers, buildViewpoint({ position, headingDeg }), 410)!;

        const { crossings } = computeCrossSection(layers, line, null, 'en-GB');

        expectAgreement(crossings[0].offsetM, offsetM);
      }),
      PARAMETERS,
    );
  });

  it('measures the distance between two ground points', () => {
    fc.assert(
      fc.property(origins, bearings, distances, (start, bearingDeg, distanceM) => {
        const points = [start, solveDirect(start, bearingDeg, distanceM)].map((position) =>
          createProjectedPoint({ ...position, distanceM: 0 }, buildViewpoint({ position }), 1.5),
        );

        expectAgreement(measureGroundDistance(points).lengthM, distanceM);
      }),
      PARAMETERS,
    );
  });
});
