import { z } from 'zod';

import { extentSchema } from './geometry';
import { layerSchema } from './layers';

const webMapRefSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** A path on the backend, which needs the same headers as any other request. */
  thumbnailUrl: z.string().nullable(),
  modified: z.iso.datetime(),
  extent: extentSchema.nullable(),
});
export type WebMapRef = z.infer<typeof webMapRefSchema>;

export const mapPageSchema = z.object({
  maps: z.array(webMapRefSchema),
  nextCursor: z.string().nullable(),
});
export type MapPage = z.infer<typeof mapPageSchema>;

/** `layers` is in drawing order: the first is drawn lowest. */
export const webMapSchema = webMapRefSchema.extend({ layers: z.array(layerSchema) });
export type WebMap = z.infer<typeof webMapSchema>;
