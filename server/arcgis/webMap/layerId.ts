import { z } from 'zod';

const MAX_ENCODED_ID_LENGTH = 160;

/** `webMapId.base64url(operationalLayerId)[~occurrence][.sublayerKey]` */
export const layerIdSchema = z
  .string()
  .regex(
    /^[\w-]{1,64}\.[\w-]{1,160}(~\d{1,4})?(\.-?\d{1,16})?$/,
    'expected a layer id from GET /maps/:id',
  );

/** Returns a function that gives each operational layer of one web map a distinct id. */
export function createLayerIdGenerator(webMapId: string): (operationalLayerId: string) => string {
  const occurrenceCounts = new Map<string, number>();
  return (operationalLayerId) => {
    const encodedId = Buffer.from(operationalLayerId)
      .toString('base64url')
      .slice(0, MAX_ENCODED_ID_LENGTH);
    // Scripts that copy a layer within a map often leave its id unchanged.
    const occurrence = (occurrenceCounts.get(encodedId) ?? 0) + 1;
    occurrenceCounts.set(encodedId, occurrence);
    return `${webMapId}.${encodedId}${occurrence === 1 ? '' : `~${occurrence}`}`;
  };
}

export function createSublayerId(parentId: string, sublayerKey: number): string {
  return `${parentId}.${sublayerKey}`;
}

/** `parentId` is the id of the operational layer, which is `layerId` itself without a sublayer. */
export function splitLayerId(layerId: string): { webMapId: string; parentId: string } {
  const [webMapId, encodedId] = layerId.split('.');
  return { webMapId, parentId: `${webMapId}.${encodedId}` };
}
