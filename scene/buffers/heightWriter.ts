import { METERS_PER_UNIT } from '@/contract/layers';
import { selectDepthBasis } from '@/domain/depth/depthRules';

import type { BuildSettings } from './buildSettings';
import { FIELD_OFFSETS, HEIGHT_KIND } from './vertexLayouts';

/** Writes the height of the record at `offset`. A record that stays zero has an assumed depth. */
export type HeightWriter = (
  offset: number,
  z: number,
  fieldDepthM: number | null,
  centerOffsetM: number,
) => void;

export function createHeightWriter(
  records: Float32Array,
  { zMode, zUnit }: BuildSettings,
): HeightWriter {
  const metersPerUnit = METERS_PER_UNIT[zUnit];
  return (offset, z, fieldDepthM, centerOffsetM) => {
    const zM = z * metersPerUnit;
    const basis = selectDepthBasis(zM, zMode, fieldDepthM !== null);
    if (basis === 'depthOffset') return;
    const heightM = basis === 'depthField' && fieldDepthM !== null ? -fieldDepthM : zM;
    records[offset + FIELD_OFFSETS.heightM] = heightM + centerOffsetM;
    records[offset + FIELD_OFFSETS.heightKind] =
      basis === 'elevation' ? HEIGHT_KIND.elevation : HEIGHT_KIND.relative;
  };
}
