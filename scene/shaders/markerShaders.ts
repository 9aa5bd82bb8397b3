import { MARKER_SHAPES } from '../buffers/packSymbol';
import { ATLAS_CELL_SIZE_PX } from '../buffers/pictureAtlas';
import { createShaderSource, type ShaderSource } from './commonShader';

export const PIN_STEM_LENGTH_PX = 14;
export const PIN_SIZE_RANGE_PX = { min: 16, max: 32 };

const VARYINGS = /* glsl */ `
  varying vec2 centerOffsetPx;
  flat varying vec4 fillColor;
  flat varying vec4 outlineColor;
  flat varying vec4 displayColor;
  flat varying vec2 picture;
  flat varying float radiusPx;
  flat varying float stemLengthPx;
  flat varying float outlineWidthPx;
  flat varying float haloWidthPx;
  flat varying float shapeIndex;
`;

const VERTEX_MAIN = /* glsl */ `
  in vec3 position;
  in vec4 pointVertex;
  in vec4 feature;
  in vec4 marker;

  void main() {
    vec3 style = unpackBytes(feature.y);
    vec3 outlineStyle = unpackBytes(marker.z);
    float fade = getAssetFade(pointVertex.xy - anchorPosition);
    fillColor = vec4(unpackBytes(marker.x), style.x) / 255.0;
    outlineColor = vec4(unpackBytes(marker.y), outlineStyle.x) / 255.0;
    displayColor = vec4(unpackBytes(feature.x) / 255.0, sqrt(fade));
    picture = vec2(marker.w, outlineStyle.z);
    outlineWidthPx = fade * outlineStyle.y / WIDTH_STEPS_PER_PX;
    haloWidthPx = getHaloWidthPx(feature.w);
    shapeIndex = style.z;
    gl_Position = placeMarker(pointVertex, style.y, fade);

    float liftPx = stemLengthPx > 0.0 ? stemLengthPx + radiusPx : 0.0;
    centerOffsetPx = position.xy * (radiusPx + 2.0 * haloWidthPx + 2.0);
    if (position.y < 0.0) centerOffsetPx.y -= stemLengthPx;
    gl_Position.xy += (centerOffsetPx + vec2(0.0, liftPx)) * 2.0 / viewSizePx * gl_Position.w;
    if (fade == 0.0) gl_Position = CULLED_POSITION;
  }
`;

const FRAGMENT_MAIN = /* glsl */ `
  uniform sampler2D pictureAtlas;

  ${MARKER_SHAPES.map((shape, index) => `const int SHAPE_${shape.toUpperCase()} = ${index};`).join('\n')}
  const int CELL_SIZE_PX = ${ATLAS_CELL_SIZE_PX};

  float getCrossDistancePx(vec2 point) {
    float halfWidthPx = max(0.5 * outlineWidthPx, 1.0);
    return max(min(point.x, point.y) - halfWidthPx, max(point.x, point.y) - radiusPx);
  }

  float getShapeDistancePx(int shape) {
    vec2 point = abs(centerOffsetPx);
    vec2 diagonal = vec2(point.x + point.y, abs(point.x - point.y)) * sqrt(0.5);
    if (shape == SHAPE_SQUARE) return max(point.x, point.y) - radiusPx;
    if (shape == SHAPE_DIAMOND) return diagonal.x - radiusPx * sqrt(0.5);
    if (shape == SHAPE_CROSS) return getCrossDistancePx(point);
    if (shape == SHAPE_X) return getCrossDistancePx(diagonal);
    if (shape == SHAPE_TRIANGLE) {
      float sideDistancePx = (2.0 * point.x + centerOffsetPx.y - radiusPx) / sqrt(5.0);
      return max(sideDistancePx, -centerOffsetPx.y - radiusPx);
    }
    return length(point) - radiusPx;
  }

  vec4 shadeShape() {
    int shape = int(shapeIndex);
    float distancePx = getShapeDistancePx(shape);
    vec4 outline = premultiply(outlineColor.rgb, outlineColor.a);
    vec4 fill = premultiply(fillColor.rgb, fillColor.a);
    vec4 body = mix(outline, fill, getCoverage(distancePx + max(outlineWidthPx, 1.0)));
    if (shape == SHAPE_CROSS || shape == SHAPE_X) body = vec4(displayColor.rgb, 1.0);
    return applyEdge(body, distancePx, haloWidthPx);
  }

  vec4 shadePicture() {
    int atlasSizePx = textureSize(pictureAtlas, 0).x;
    int columnCount = max(atlasSizePx / CELL_SIZE_PX, 1);
    vec2 cell = vec2(int(picture.x) % columnCount, int(picture.x) / columnCount);
    float texelsPerPixel = picture.y / (2.0 * radiusPx);
    vec2 cellLimit = vec2(CELL_SIZE_PX / 2);
    vec2 texel = clamp(centerOffsetPx * vec2(1.0, -1.0) * texelsPerPixel, -cellLimit, cellLimit);
    vec2 atlasPosition = ((cell + 0.5) * float(CELL_SIZE_PX) + texel) / float(atlasSizePx);
    float level = clamp(log2(texelsPerPixel / pixelRatio) - 0.5, 0.0, 3.0);
    vec4 color = textureLod(pictureAtlas, atlasPosition, level);
    float halo = sign(haloWidthPx) * getCoverage(length(centerOffsetPx) - radiusPx - haloWidthPx);
    return color + premultiply(haloColor, halo) * (1.0 - color.a);
  }

  void main() {
    vec4 head = picture.x < 0.0 ? shadeShape() : shadePicture();
    float stemEndDistancePx = abs(centerOffsetPx.y + radiusPx + 0.5 * stemLengthPx) - 0.5 * stemLengthPx;
    float stem = sign(stemLengthPx) * getCoverage(max(abs(centerOffsetPx.x) - 0.9, stemEndDistancePx));
    vec4 color = head + premultiply(displayColor.rgb, stem) * (1.0 - head.a);
    fragmentColor = color * displayColor.a * opacity;
  }
`;

/** `placement` defines `placeMarker`, which sets `radiusPx` and `stemLengthPx`. */
function createMarkerShader(placement: string): ShaderSource {
  return createShaderSource({
    varyings: VARYINGS,
    vertex: placement + VERTEX_MAIN,
    fragment: FRAGMENT_MAIN,
  });
}

/** The map's marker, centred on its ground position. */
export const FLAT_MARKER_SHADER = createMarkerShader(/* glsl */ `
  vec4 placeMarker(vec4 vertex, float sizePx, float fade) {
    radiusPx = max(0.5 * sizePx * getOverviewScale(), 2.5);
    outlineWidthPx *= getOverviewScale();
    stemLengthPx = 0.0;
    return convertToClip(vec3(vertex.xy, 0.0));
  }
`);

/** The map's marker on a stem, which keeps it legible where a rim is foreshortened to a line. */
export const PIN_SHADER = createMarkerShader(/* glsl */ `
  vec4 placeMarker(vec4 vertex, float sizePx, float fade) {
    radiusPx = 0.5 * fade * clamp(sizePx, float(${PIN_SIZE_RANGE_PX.min}), float(${PIN_SIZE_RANGE_PX.max}));
    // Distant pins crowd along the horizon, so they shrink to dots.
    float rangeRatio = distance(vertex.xy, anchorPosition) / detailRangeM;
    radiusPx = mix(radiusPx, 2.0, smoothstep(1.25, 3.0, rangeRatio));
    stemLengthPx = fade * fade * float(${PIN_STEM_LENGTH_PX});
    return convertToClip(vec3(vertex.xy, max(getHeightM(vertex), 0.0)));
  }
`);
