import { MAX_ELEVATION_DIFFERENCE_M } from '@/domain/depth/depthRules';

import { WIDTH_STEPS_PER_PX } from '../buffers/packSymbol';
import { HEIGHT_KIND } from '../buffers/vertexLayouts';
import { RANGE_FADE_END_RATIO } from '../cameras/sceneCamera';

export interface ShaderSource {
  vertexShader: string;
  fragmentShader: string;
}

const COMMON_SOURCE = /* glsl */ `
  precision highp float;
  precision highp int;

  uniform vec2 viewSizePx;
  uniform vec2 pixelScale;
  uniform float pixelRatio;
  uniform vec2 anchorPosition;
  uniform float detailRangeM;
  uniform float rangeM;
  uniform float opacity;

  const float WIDTH_STEPS_PER_PX = float(${WIDTH_STEPS_PER_PX});
  const float HALO_WIDTH_PX = 3.0;
  const float DROP_LINE_SPACING_M = 3.0;
  const float MIN_DISTANCE_FADE = 0.45;
  const float MIN_OVERVIEW_SCALE = 0.35;

  float getMetersPerPx(float viewZ) {
    return pixelScale.x - pixelScale.y * viewZ;
  }

  // Shrinks the symbols of a zoomed-out plan, where they would cover each other.
  float getOverviewScale() {
    return mix(1.0, MIN_OVERVIEW_SCALE, smoothstep(0.5, 2.5, pixelScale.x));
  }

  // Removes what is past the camera's range. groundOffset is measured from the anchor.
  float getRangeFade(vec2 groundOffset) {
    return 1.0 - smoothstep(1.0, float(${RANGE_FADE_END_RATIO}), length(groundOffset) / rangeM);
  }

  // Dims an asset with distance, but never hides it within the camera's range.
  float getAssetFade(vec2 groundOffset) {
    float ratio = smoothstep(0.25 * detailRangeM, 1.25 * detailRangeM, length(groundOffset));
    return mix(1.0, MIN_DISTANCE_FADE, ratio) * getRangeFade(groundOffset);
  }

  // Removes a reading aid, such as a band or a drop line, at the end of the detail range.
  float getDetailFade(vec2 groundOffset) {
    return 1.0 - smoothstep(0.25 * detailRangeM, detailRangeM, length(groundOffset));
  }
`;

const VERTEX_SOURCE = /* glsl */ `
  uniform mat4 viewMatrix;
  uniform mat4 projectionMatrix;
  uniform float groundElevationM;
  uniform float depthOffsetM;
  uniform float selectedFeatureIndex;

  const vec4 CULLED_POSITION = vec4(2.0, 2.0, 2.0, 1.0);

  vec3 unpackBytes(float packedValue) {
    int bits = int(packedValue);
    return vec3(bits >> 16, (bits >> 8) & 255, bits & 255);
  }

  vec3 convertToView(vec3 worldPosition) {
    return (viewMatrix * vec4(worldPosition, 1.0)).xyz;
  }

  vec4 convertToClip(vec3 worldPosition) {
    return projectionMatrix * vec4(convertToView(worldPosition), 1.0);
  }

  bool isHeightAssumed(vec4 vertex) {
    if (int(vertex.w) == ${HEIGHT_KIND.elevation}) {
      return abs(vertex.z - groundElevationM) > float(${MAX_ELEVATION_DIFFERENCE_M});
    }
    return int(vertex.w) == ${HEIGHT_KIND.assumed};
  }

  float getHeightM(vec4 vertex) {
    if (isHeightAssumed(vertex)) return -depthOffsetM;
    return int(vertex.w) == ${HEIGHT_KIND.elevation} ? vertex.z - groundElevationM : vertex.z;
  }

  float getHaloWidthPx(float featureIndex) {
    return featureIndex == selectedFeatureIndex ? HALO_WIDTH_PX : 0.0;
  }
`;

const FRAGMENT_SOURCE = /* glsl */ `
  uniform vec3 haloColor;

  // Premultiplied, as the compositors of iOS, Android and browsers expect.
  out vec4 fragmentColor;

  // Antialiases an edge from its signed distance. Android's surface has no multisampling.
  float getCoverage(float outsideDistancePx) {
    return clamp(0.5 - outsideDistancePx * pixelRatio, 0.0, 1.0);
  }

  // The change of value over one density-independent pixel.
  float getChangePerPixel(float value) {
    return max(length(vec2(dFdx(value), dFdy(value))) * pixelRatio, 1e-7);
  }

  // The distance to the nearest of a row of marks, the first of which is at half the spacing.
  float getMarkDistance(float value, float spacing) {
    return abs(mod(value, spacing) - 0.5 * spacing);
  }

  vec4 premultiply(vec3 color, float alpha) {
    return vec4(color * alpha, alpha);
  }

  // Cuts body at its edge and surrounds it with a halo.
  vec4 applyEdge(vec4 body, float outsideDistancePx, float haloWidthPx) {
    float coverage = getCoverage(outsideDistancePx);
    float haloCoverage = getCoverage(outsideDistancePx - haloWidthPx) - coverage;
    return body * coverage + premultiply(haloColor, haloCoverage);
  }
`;

/** `varyings` declares each variable once, with `varying` in place of `out` or `in`. */
export function createShaderSource(parts: {
  varyings: string;
  vertex: string;
  fragment: string;
}): ShaderSource {
  const { varyings, vertex, fragment } = parts;
  return {
    vertexShader: COMMON_SOURCE + VERTEX_SOURCE + varyings.replace(/varying/g, 'out') + vertex,
    fragmentShader: COMMON_SOURCE + FRAGMENT_SOURCE + varyings.replace(/varying/g, 'in') + fragment,
  };
}
