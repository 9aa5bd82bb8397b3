import { translatePosition } from '@/domain/geodesy/groundOffsets';
import { computeViewDirection } from '@/domain/positioning/quaternion';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';

import { createOrbitCamera, dragOrbit } from './orbitCamera';
import { projectGroundPosition } from './projectGroundPosition';

const SIZE = { widthPx: 400, heightPx: 300 };
const ORBIT = { headingDeg: 90, depressionDeg: 30 };

describe('orbit camera', () => {
  const camera = createOrbitCamera({ center: TEST_ORIGIN, metersPerPx: 0.2 }, ORBIT, SIZE);

  it('stands west of the centre and above it to look east', () => {
    expect(camera.offset).toEqual({
      eastM: expect.closeTo(-19.05),
      northM: expect.closeTo(0),
      upM: expect.closeTo(11),
    });
  });

  it('looks at the centre', () => {
    expect(computeViewDirection(camera.orientation)).toEqual({
      eastM: expect.closeTo(0.866),
      northM: expect.closeTo(0),
      upM: expect.closeTo(-0.5),
    });
  });

  it('shows the south on the right while it looks east', () => {
    const point = projectGroundPosition(camera, SIZE, translatePosition(TEST_ORIGIN, 0, -11));

    expect(point).toEqual({ xPx: expect.closeTo(350), yPx: expect.closeTo(150) });
  });

  it('stays above the ground however far it is dragged', () => {
    expect(dragOrbit(ORBIT, 0, -1000).depressionDeg).toBeGreaterThan(0);
  });
});
