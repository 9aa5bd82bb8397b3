/** How the shaders interpret a vertex's height. */
export const HEIGHT_KIND = { assumed: 0, relative: 1, elevation: 2 } as const;

/** The floats of one record, and the `[offset, size]` of each shader attribute in them. */
export interface VertexLayout {
  stride: number;
  attributes: Record<string, [offset: number, size: number]>;
}

/** The offsets that path and point records share. */
export const FIELD_OFFSETS = {
  eastM: 0,
  northM: 1,
  heightM: 2,
  heightKind: 3,
  color: 4,
  style: 5,
  radiusM: 6,
  featureIndex: 7,
} as const;

/** A path record adds the distance along its path, which is 0 only at a path's first vertex. */
export const ALONG_OFFSET = 8;
export const PATH_STRIDE = 9;

/** One empty record precedes the vertices and one follows them. */
export const PATH_PADDING_COUNT = 2;

/** Each vertex is stored once. An instance reads four consecutive records: a segment and its neighbours. */
export const PATH_LAYOUT: VertexLayout = {
  stride: PATH_STRIDE,
  attributes: {
    previousVertex: [0, 4],
    startVertex: [PATH_STRIDE, 4],
    feature: [PATH_STRIDE + FIELD_OFFSETS.color, 4],
    startAlongM: [PATH_STRIDE + ALONG_OFFSET, 1],
    endVertex: [2 * PATH_STRIDE, 4],
    endAlongM: [2 * PATH_STRIDE + ALONG_OFFSET, 1],
    nextVertex: [3 * PATH_STRIDE, 4],
    nextAlongM: [3 * PATH_STRIDE + ALONG_OFFSET, 1],
  },
};

export const POINT_STRIDE = 12;

/** `marker` holds the fill colour, the outline colour, the outline style and the picture index. */
export const POINT_LAYOUT: VertexLayout = {
  stride: POINT_STRIDE,
  attributes: { pointVertex: [0, 4], feature: [FIELD_OFFSETS.color, 4], marker: [8, 4] },
};

/** `fill` holds the colour, its alpha and the feature index. */
export const FILL_LAYOUT: VertexLayout = {
  stride: 5,
  attributes: { groundPosition: [0, 2], fill: [2, 3] },
};
