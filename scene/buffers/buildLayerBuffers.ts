import type { Feature } from '@/contract/features';
import type { LocalFrame } from '@/domain/geodesy/localFrame';

import { buildFillMesh, type FillMesh } from './buildFillMesh';
import { buildPathRecords, type PathRecords } from './buildPathRecords';
import { buildPointRecords } from './buildPointRecords';
import type { BuildSettings } from './buildSettings';
import { createGroundProjector } from './groundProjector';
import { groupPaths } from './groupPaths';
import { packBoundary, packLine } from './packSymbol';
import { createAtlasBuilder, type PictureAtlas } from './pictureAtlas';

/** Everything that the GPU and picking need of one layer, in metres from the frame's origin. */
export interface LayerBuffers {
  lines: PathRecords;
  boundaries: PathRecords;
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
  const projectPosition = createGroundProjector(frame);
  const atlasBuilder = createAtlasBuilder();
  return {
    lines: buildPathRecords(lines, features, settings, projectPosition, packLine),
    boundaries: buildPathRecords(rings, features, settings, projectPosition, packBoundary),
    points: buildPointRecords(points, features, settings, projectPosition, atlasBuilder),
    fills: buildFillMesh(rings, features, settings, frame),
    atlas: atlasBuilder.buildAtlas(),
  };
}
