import type { FeatureDepth } from '@/domain/depth/describeDepth';

import type { Formatter } from '../format/formatter';
import { i18n } from '../i18n/i18n';

type DepthFigure = Pick<FeatureDepth, 'depthM' | 'depthSource' | 'depthReference'>;

/** `Recorded depth`. */
export function formatDepthTitle({ depthSource }: DepthFigure): string {
  return i18n.t(`scene.depth.title.${depthSource}`);
}

function appendReference(value: string, { depthReference }: DepthFigure): string {
  if (depthReference === null) return value;
  const reference = i18n.t(`scene.depth.reference.${depthReference}`);
  return i18n.t('scene.depth.withReference', { value, reference });
}

/** `1.5 m`, `1.5 m to invert` or `6.0 m above ground`. Show it beside the depth's source. */
export function formatDepthValue(depth: DepthFigure, formatter: Formatter): string {
  const length = formatter.formatLength(Math.abs(depth.depthM));
  const value = depth.depthM < 0 ? i18n.t('scene.depth.aboveGround', { length }) : length;
  return appendReference(value, depth);
}

/** `1.5 m to invert (recorded)` or `1.0 m (assumed)`. */
export function formatDepth(depth: DepthFigure, formatter: Formatter): string {
  return i18n.t('scene.depth.withSource', {
    value: formatDepthValue(depth, formatter),
    source: i18n.t(`scene.depth.source.${depth.depthSource}`),
  });
}

/** `1.5 m`, `est. 1.5 m` or `depth assumed`: a label shows no figure that nobody measured. */
export function formatShortDepth(depth: DepthFigure, formatter: Formatter): string {
  const value = formatDepthValue(depth, formatter);
  return i18n.t(`scene.depth.short.${depth.depthSource}`, { value });
}

/** Like `formatShortDepth`, but `1.5 m deep`, for where a bare length could be read as a distance. */
export function formatStandaloneDepth(depth: DepthFigure, formatter: Formatter): string {
  const length = formatter.formatLength(Math.abs(depth.depthM));
  const side = depth.depthM < 0 ? 'aboveGround' : 'belowGround';
  const value = appendReference(i18n.t(`scene.depth.${side}`, { length }), depth);
  return i18n.t(`scene.depth.short.${depth.depthSource}`, { value });
}
