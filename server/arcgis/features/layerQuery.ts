import { formatBbox, type Extent } from '@/contract/geometry';

import { HttpError } from '../../httpError';
import type { ResolvedLayer } from '../layers/resolveLayer';
import { queryService } from '../serviceRequest';
import type { Session } from '../session';
import { parseFeatureSet, type FeatureSet } from './featureSet';

/** The records of one service layer in one bbox. */
export interface LayerQuery {
  session: Session;
  layer: ResolvedLayer;
  url: string;
  /** The `where` clause, the spatial filter and the author's `customParameters`. */
  filter: { where: string } & Record<string, string>;
}

function buildSubtypeClause({ definition, findField }: ResolvedLayer, subtypeCode: number): string {
  const field = findField(
    definition.subtypeField ?? definition.subtypeFieldName ?? definition.typeIdField,
  );
  if (field === undefined)
    throw new HttpError(
      'upstreamFailed',
      'The service of a subtype group layer has no subtypeField',
    );
  return `${field.name} = ${subtypeCode}`;
}

function buildWhereClause(layer: ResolvedLayer, subtypeCode: number | undefined): string {
  const clauses = [layer.overrides.definitionExpression];
  if (subtypeCode !== undefined) clauses.push(buildSubtypeClause(layer, subtypeCode));
  return (
    clauses
      .filter(Boolean)
      .map((clause) => `(${clause})`)
      .join(' AND ') || '1=1'
  );
}

/** Without a configured transformation the service applies its own, as it does for Map Viewer. */
function selectDatumParameters({
  session,
  layer: { definition },
}: LayerQuery): Record<string, string> {
  const { wkid = 0, latestWkid = 0 } =
    definition.sourceSpatialReference ?? definition.extent?.spatialReference ?? {};
  const { datumTransformations } = session.config;
  const transformationWkid = datumTransformations.get(latestWkid) ?? datumTransformations.get(wkid);
  if (transformationWkid === undefined) return {};

  const isSupported =
    definition.advancedQueryCapabilities?.supportsQueryWithDatumTransformation ??
    definition.supportsDatumTransformation;
  if (!isSupported) {
    throw new HttpError(
      'upstreamFailed',
      `The service cannot apply the configured datumTransformation ${transformationWkid}`,
    );
  }
  return { datumTransformation: String(transformationWkid) };
}

export function createLayerQuery(
  session: Session,
  layer: ResolvedLayer,
  source: { url: string; subtypeCode?: number },
  bbox: Extent,
): LayerQuery {
  const filter = {
    ...layer.overrides.customParameters,
    where: buildWhereClause(layer, source.subtypeCode),
    geometry: formatBbox(bbox),
    geometryType: 'esriGeometryEnvelope',
    inSR: '4326',
    spatialRel: 'esriSpatialRelIntersects',
  };
  return { session, layer, url: `${source.url}/query`, filter };
}

export async function fetchFeatureSet(
  query: LayerQuery,
  selection: Record<string, string>,
): Promise<FeatureSet> {
  const json = await queryService(query.session, query.url, {
    ...query.layer.overrides.customParameters,
    ...selection,
    ...selectDatumParameters(query),
    outFields: '*',
    returnGeometry: 'true',
    outSR: '4326',
    returnZ: 'true',
  });
  return parseFeatureSet(json, query.layer);
}
