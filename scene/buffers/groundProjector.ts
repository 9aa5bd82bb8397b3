import type { Position } from '@/contract/geometry';
import type { LocalFrame } from '@/domain/geodesy/localFrame';

/** Writes the east and north metres of `position` to `records` at `offset`. */
export type GroundProjector = (position: Position, records: Float32Array, offset: number) => void;

/** Up to this offset, about 2 km, the quadratic is within 0.3 mm of the exact conversion. */
const MAX_QUADRATIC_OFFSET_DEG = 0.02;
const SAMPLE_STEP_DEG = 0.001;

/** Near the origin, a quadratic fitted to `frame` replaces five trigonometric calls per vertex. */
export function createGroundProjector(frame: LocalFrame): GroundProjector {
  const { lat, lon } = frame.origin;
  const step = SAMPLE_STEP_DEG;
  const north = frame.convertToEnu({ lat: lat + step, lon });
  const south = frame.convertToEnu({ lat: lat - step, lon });
  const east = frame.convertToEnu({ lat, lon: lon + step });
  const northeast = frame.convertToEnu({ lat: lat + step, lon: lon + step });
  const eastPerLon = east.eastM / step;
  const eastPerLonLat = (northeast.eastM - east.eastM) / step ** 2;
  const northPerLat = (north.northM - south.northM) / (2 * step);
  const northPerLatSquared = (north.northM + south.northM) / (2 * step ** 2);
  const northPerLonSquared = east.northM / step ** 2;
  const maxSquaredOffset = MAX_QUADRATIC_OFFSET_DEG ** 2;
  const enu = { eastM: 0, northM: 0, upM: 0 };

  return (position, records, offset) => {
    const deltaLon = position[0] - lon;
    const deltaLat = position[1] - lat;
    const lonSquared = deltaLon * deltaLon;
    const latSquared = deltaLat * deltaLat;
    if (lonSquared < maxSquaredOffset && latSquared < maxSquaredOffset) {
      records[offset] = deltaLon * (eastPerLon + deltaLat * eastPerLonLat);
      records[offset + 1] =
        deltaLat * northPerLat + latSquared * northPerLatSquared + lonSquared * northPerLonSquared;
    } else {
      frame.writeEnu(position[1], position[0], 0, enu);
      records[offset] = enu.eastM;
      records[offset + 1] = enu.northM;
    }
  };
}
