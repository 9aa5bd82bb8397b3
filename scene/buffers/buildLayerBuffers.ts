import type { Feature } from '@/contract/features';
import type { LocalFrame } from '@/domain/geodesy/localFrame';

import { buildFillMesh, type FillMesh } from './buildFillMesh';
import { buildPathRecords } from './buildPathRecords';
import { buildPointRecords } from './buildPointRecords';
import type { BuildSettings } from './buildSettings';
import { groupPaths } from './groupPaths';
import { packBoundary, packLine } from './packSymbol';
import { createAtlasBuilder, type PictureAtlas } from './pictureAtlas';

/** Everything that the GPU and picking need of one layer, in metres from the frame's origin. */
export interface LayerBuffers {
  lines: Float32Array;
  boundaries: Float32Array;
  points: Float32Array;
  fills: FillMesh;
  atlas: PictureAtlas | null;
}

export function buildLayerBuffers(
  features: readonly Feature[],
  settings: BuildSettings,
  frame: LocalFrame,
): LayerBuffers {
  const { points, lines, rings } = groupPaths(features);
  const atlasBuilder = createAtlasBuilder();
  return {
    lines: buildPathRecords(lines, features, settings, frame, packLine),
    boundaries: buildPathRecords(rings, features, settings, frame, packBoundary),
    points: buildPointRecords(points, features, settings, frame, atlasBuilder),
    fills: buildFillMesh(rings, features, settings, frame),
    atlas: atlasBuilder.buildAtlas(),
  };
}
