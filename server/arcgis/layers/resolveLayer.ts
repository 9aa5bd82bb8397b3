import type { Field, GeometryType } from '@/contract/layers';

import { parseReply } from '../replySchemas';
import { loadServiceDocument, normalizeServiceUrl } from '../serviceRequest';
import type { Session } from '../session';
import type { FeatureSource, LayerEntry } from '../webMap/layerEntry';
import { createFieldFinder, findObjectIdField, normalizeFields, type FieldFinder } from './fields';
import { layerDefinitionSchema, readGeometryType, type LayerDefinition } from './layerDefinition';
import { UnsupportedLayerError } from './layerStatus';

/** A drawable layer of a web map, together with its definition. */
export interface ResolvedLayer extends LayerEntry {
  source: FeatureSource;
  definition: LayerDefinition;
  geometryType: GeometryType;
  fields: Field[];
  findField: FieldFinder;
  objectIdField: string | null;
}

function attachDefinition(entry: LayerEntry, source: FeatureSource, json: unknown): ResolvedLayer {
  const definition = parseReply(layerDefinitionSchema, json, 'layer definition');
  const fields = normalizeFields(definition);
  const findField = createFieldFinder(fields);
  return {
    ...entry,
    source,
    definition,
    geometryType: readGeometryType(definition),
    fields,
    findField,
    objectIdField: findObjectIdField(definition, findField),
  };
}

export async function resolveLayer(session: Session, entry: LayerEntry): Promise<ResolvedLayer> {
  const { source } = entry;
  if (source.kind === 'unsupported') throw new UnsupportedLayerError(source.reason);
  if (source.kind === 'inline') return attachDefinition(entry, source, source.layerDefinition);
  const url = normalizeServiceUrl(source.url);
  const parameters = entry.overrides.customParameters;
  const json = await loadServiceDocument(session, url, { parameters });
  return attachDefinition(entry, { ...source, url }, json);
}
