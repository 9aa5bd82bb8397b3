import { z } from 'zod';

import { loadItemData } from '../portal/items';
import { optionalObject, parseReply } from '../replySchemas';
import type { Session } from '../session';
import type { LayerListing } from './layerEntry';
import { createLayerIdGenerator } from './layerId';
import { assertGroupDepth, assertLayerCount, parseLayerList, type LayerJson } from './layerJson';

const webMapJsonSchema = z
  .object({ operationalLayers: z.array(z.unknown()).optional(), baseMap: optionalObject })
  .refine(
    ({ operationalLayers, baseMap }) => operationalLayers ?? baseMap,
    'expected operationalLayers or baseMap',
  );

/** An operational layer other than a group. `listing` includes the effect of its groups. */
export interface OperationalLayer {
  listing: LayerListing;
  json: LayerJson;
}

type Group = Pick<LayerListing, 'groupNames' | 'visible' | 'opacity'>;

/** Lists the operational layers in drawing order, with groups flattened. */
export async function loadOperationalLayers(
  session: Session,
  webMapId: string,
): Promise<OperationalLayer[]> {
  const webMap = parseReply(webMapJsonSchema, await loadItemData(session, webMapId), 'web map');
  const generateLayerId = createLayerIdGenerator(webMapId);
  const operationalLayers: OperationalLayer[] = [];

  function visitGroup(layers: unknown[] | undefined, group: Group): void {
    assertGroupDepth(group.groupNames.length);
    for (const json of parseLayerList(layers)) {
      const identifier = json.id || (json.title ?? json.itemId ?? json.url ?? 'layer');
      const name = json.title ?? identifier;
      const visible = group.visible && (json.visibility ?? true);
      const opacity = group.opacity * (json.opacity ?? 1);
      if (json.layerType === 'GroupLayer' && json.layers?.length) {
        visitGroup(json.layers, { groupNames: [...group.groupNames, name], visible, opacity });
      } else {
        const id = generateLayerId(identifier);
        operationalLayers.push({
          listing: { ...group, id, webMapId, name, visible, opacity },
          json,
        });
        assertLayerCount(operationalLayers.length);
      }
    }
  }

  visitGroup(webMap.operationalLayers, { groupNames: [], visible: true, opacity: 1 });
  return operationalLayers;
}
