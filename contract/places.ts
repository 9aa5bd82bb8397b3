import { z } from 'zod';

const placeSchema = z.object({ name: z.string(), lat: z.number(), lon: z.number() });
export type Place = z.infer<typeof placeSchema>;

/** Reply of `GET /places?q=&near=lon,lat`. */
export const placeListSchema = z.object({ places: z.array(placeSchema) });
export type PlaceList = z.infer<typeof placeListSchema>;
