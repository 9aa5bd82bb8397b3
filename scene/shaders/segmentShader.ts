import { createShaderSource, type ShaderSource } from './commonShader';
import { DASH_SOURCE } from './dashShader';

const VARYINGS = /* glsl */ `
  flat varying vec3 previousInView;
  flat varying vec3 startInView;
  flat varying vec3 endInView;
  flat varying vec3 nextInView;
  flat varying vec4 groundOffsets;
  flat varying vec3 alongsM;
  flat varying vec4 strokeColor;
  flat varying float radiusM;
  flat varying float minRadiusPx;
  flat varying float haloWidthPx;
  flat varying float dashStyleIndex;
  flat varying float assumedRatio;
`;

const VERTEX_INPUTS = /* glsl */ `
  in vec3 position;
  in vec4 previousVertex;
  in vec4 startVertex;
  in vec4 endVertex;
  in vec4 nextVertex;
  in float startAlongM;
  in float endAlongM;
  in float nextAlongM;
  in vec4 feature;

  // A map's black line would be invisible on asphalt without a light edge.
  float getContrastWidthPx() {
    return max(strokeColor.r, max(strokeColor.g, strokeColor.b)) < 0.5 ? 0.7 : 0.0;
  }
`;

const VERTEX_MAIN = /* glsl */ `
  // Moves an end that is behind the eye along the segment, to the last point that can be seen.
  vec3 clipEnd(vec3 end, vec3 otherEnd, float maxZ) {
    return end.z > maxZ ? mix(end, otherEnd, (end.z - maxZ) / (end.z - otherEnd.z)) : end;
  }

  mat3 createSegmentBasis(vec3 segment) {
    vec3 axis = length(segment) > 1e-5 ? normalize(segment) : vec3(1.0, 0.0, 0.0);
    vec3 reference = abs(axis.z) < 0.999 ? vec3(0.0, 0.0, 1.0) : vec3(1.0, 0.0, 0.0);
    vec3 side = normalize(cross(axis, reference));
    return mat3(axis, side, cross(axis, side));
  }

  void main() {
    gl_Position = CULLED_POSITION;
    bool isBetweenPaths = endAlongM == 0.0;
    if (isBetweenPaths) return;

    vec3 style = unpackBytes(feature.y);
    previousInView = convertToView(getAxisPosition(previousVertex));
    startInView = convertToView(getAxisPosition(startVertex));
    endInView = convertToView(getAxisPosition(endVertex));
    nextInView = convertToView(getAxisPosition(nextVertex));
    groundOffsets = vec4(startVertex.xy, endVertex.xy) - anchorPosition.xyxy;
    alongsM = vec3(startAlongM, endAlongM, nextAlongM);
    strokeColor = vec4(unpackBytes(feature.x), style.x) / 255.0;
    haloWidthPx = getHaloWidthPx(feature.w);
    dashStyleIndex = style.z;
    assumedRatio = float(isHeightAssumed(startVertex) || isHeightAssumed(endVertex));
    setStrokeSize(style.y / WIDTH_STEPS_PER_PX);
    if (isSegmentCulled()) return;

    float maxZ = pixelScale.y > 0.0 ? radiusM : 1e9;
    if (min(startInView.z, endInView.z) > maxZ) return;
    vec3 end = position.x < 0.0
      ? clipEnd(startInView, endInView, maxZ)
      : clipEnd(endInView, startInView, maxZ);
    float extentM = radiusM + (minRadiusPx + haloWidthPx + 1.5) * abs(getMetersPerPx(end.z));
    vec3 corner = end + createSegmentBasis(endInView - startInView) * position * extentM;
    gl_Position = projectionMatrix * vec4(corner, 1.0);
  }
`;

const FRAGMENT_FUNCTIONS = /* glsl */ `
  // An approach is the point of a segment's axis that is nearest to a fragment's ray. xyz is the
  // offset from there to the ray, in radii, and w is the ratio along the segment.
  vec4 findApproach(vec3 start, vec3 end, vec3 rayOrigin, vec3 ray) {
    vec3 startAcross = start - rayOrigin - ray * dot(start - rayOrigin, ray);
    vec3 axisAcross = end - start - ray * dot(end - start, ray);
    float ratio = -dot(startAcross, axisAcross) / max(dot(axisAcross, axisAcross), 1e-12);
    ratio = clamp(ratio, 0.0, 1.0);
    float metersPerPx = getMetersPerPx(mix(start.z, end.z, ratio));
    if (metersPerPx <= 0.0) return vec4(vec3(1e3), ratio);
    float drawnRadiusM = max(radiusM, minRadiusPx * metersPerPx);
    return vec4(-(startAcross + axisAcross * ratio) / drawnRadiusM, ratio);
  }

  float getViewZ(vec4 approach) {
    return mix(startInView.z, endInView.z, approach.w);
  }

  float getPixelSizeM(vec4 approach) {
    float metersPerPx = getMetersPerPx(getViewZ(approach));
    return metersPerPx > 0.0 ? metersPerPx : 1.0;
  }

  float getRadiusPx(vec4 approach) {
    return max(radiusM / getPixelSizeM(approach), minRadiusPx);
  }

  float getOutsideDistancePx(vec4 approach) {
    return (length(approach.xyz) - 1.0) * getRadiusPx(approach);
  }

  // A dark edge separates a stroke from others of its colour and from pale concrete.
  vec4 applyShadedEdge(vec4 body, float outsideDistancePx) {
    vec4 color = applyEdge(body, outsideDistancePx, haloWidthPx);
    float edge = getCoverage(outsideDistancePx - 0.75) - getCoverage(outsideDistancePx);
    return vec4(color.rgb, min(color.a + 0.45 * edge, 1.0));
  }

  vec2 getGroundOffset(vec4 approach) {
    return mix(groundOffsets.xy, groundOffsets.zw, approach.w);
  }

  float getAlongM(vec4 approach) {
    return mix(alongsM.x, alongsM.y, approach.w);
  }
`;

const FRAGMENT_MAIN = /* glsl */ `
  // Gives a tie, as on the outside of a bend, to the earlier segment.
  const float JOIN_BIAS = 0.005;

  void main() {
    vec2 pixel = gl_FragCoord.xy / pixelRatio - 0.5 * viewSizePx;
    vec3 rayOrigin = vec3(pixel * pixelScale.x, 0.0);
    vec3 ray = normalize(vec3(pixel * pixelScale.y, -1.0));
    vec4 approach = findApproach(startInView, endInView, rayOrigin, ray);
    // Shading takes derivatives, which are undefined after a discard.
    fragmentColor = shadeStroke(approach, ray);
    if (fragmentColor.a == 0.0) discard;

    // Only the nearer of two segments draws a pixel of their join, so opacity is applied once.
    float axisDistance = length(approach.xyz);
    float previousDistance = length(findApproach(previousInView, startInView, rayOrigin, ray).xyz);
    float nextDistance = length(findApproach(endInView, nextInView, rayOrigin, ray).xyz);
    if (alongsM.x > 0.0 && previousDistance <= axisDistance + JOIN_BIAS) discard;
    if (alongsM.z > 0.0 && nextDistance + JOIN_BIAS < axisDistance) discard;
  }
`;

/**
 * Draws each segment as a capsule that is ray-cast inside a box of eight vertices, which gives
 * exact silhouettes and round joins from any direction.
 *
 * `vertex` defines `vec3 getAxisPosition(vec4 vertex)` and `void setStrokeSize(float widthPx)`,
 * which sets `radiusM` and `minRadiusPx`. `fragment` defines
 * `vec4 shadeStroke(vec4 approach, vec3 ray)`. `cullCondition` is a GLSL expression on the
 * varyings that skips a segment.
 */
export function createSegmentShader(parts: {
  vertex: string;
  fragment: string;
  cullCondition?: string;
}): ShaderSource {
  const { vertex, fragment, cullCondition = 'false' } = parts;
  const cullFunction = `bool isSegmentCulled() { return ${cullCondition}; }`;
  return createShaderSource({
    varyings: VARYINGS,
    vertex: VERTEX_INPUTS + vertex + cullFunction + VERTEX_MAIN,
    fragment: DASH_SOURCE + FRAGMENT_FUNCTIONS + fragment + FRAGMENT_MAIN,
  });
}
