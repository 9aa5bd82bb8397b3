import { DASH_STYLES } from '../buffers/packSymbol';
import { createSegmentShader } from './segmentShader';

const VERTEX = /* glsl */ `
  vec3 getAxisPosition(vec4 vertex) {
    return vec3(vertex.xy, getHeightM(vertex));
  }

  void setStrokeSize(float widthPx) {
    radiusM = feature.z;
    minRadiusPx = 1.0;
    haloWidthPx = max(haloWidthPx, getContrastWidthPx());
  }
`;

const FRAGMENT = /* glsl */ `
  const vec3 LIGHT_DIRECTION = vec3(-0.5, 0.866, 0.0);
  const float DASH_UNIT_M = 0.35;
  const float HOOP_SPACING_M = 0.25;
  const float HOOP_HALF_WIDTH_M = 0.018;
  const float MIN_HOOP_SPACING_PX = 8.0;
  const float HOLLOW_ALPHA = 0.42;
  const float DASH_GAP_ALPHA = 0.22;
  const float MAX_TRANSLUCENT_ALPHA = 0.5;
  // The antialiased edge of a solid tube lies behind every pipe, so that it hides none.
  const float SOLID_EDGE_DEPTH = 0.995;

  // Full light is exactly the symbol's colour.
  vec3 applyLight(vec3 color, vec3 normal, vec3 ray) {
    float light = dot(normal, normalize(0.55 * LIGHT_DIRECTION - ray));
    float glint = dot(normal, LIGHT_DIRECTION - ray * dot(LIGHT_DIRECTION, ray));
    float highlight = smoothstep(0.0, 0.12, glint) * smoothstep(0.84, 0.97, light);
    return mix(color * mix(0.38, 1.0, smoothstep(0.0, 0.85, light)), vec3(1.0), 0.42 * highlight);
  }

  float getRingCoverage(float alongM, float spacingM, float halfWidthM) {
    float metersPerPx = getChangePerPixel(alongM);
    float coverage = getCoverage((getMarkDistance(alongM, spacingM) - halfWidthM) / metersPerPx);
    float meanCoverage = 2.0 * halfWidthM / spacingM;
    return mix(coverage, meanCoverage, smoothstep(halfWidthM, 3.0 * halfWidthM, metersPerPx));
  }

  // Hoops thin out and widen with distance, so that an assumed depth never looks solid.
  float getHoopCoverage(float alongM) {
    float metersPerPx = getChangePerPixel(alongM);
    float level = max(log2(metersPerPx * MIN_HOOP_SPACING_PX / HOOP_SPACING_M), 0.0);
    float spacingM = HOOP_SPACING_M * exp2(floor(level));
    float halfWidthM = max(HOOP_HALF_WIDTH_M, 1.2 * metersPerPx);
    float everyHoop = getCoverage((getMarkDistance(alongM, spacingM) - halfWidthM) / metersPerPx);
    float everySecondHoop =
      getCoverage((getMarkDistance(alongM, 2.0 * spacingM) - halfWidthM) / metersPerPx);
    return mix(everyHoop, everySecondHoop, fract(level));
  }

  vec4 shadeStroke(vec4 approach, vec3 ray) {
    float facing = sqrt(max(1.0 - dot(approach.xyz, approach.xyz), 0.0));
    vec3 segment = endInView - startInView;
    float axisCosine = dot(segment, ray) / max(length(segment), 1e-5);
    float radiusPx = getRadiusPx(approach);
    float drawnRadiusM = radiusPx * getPixelSizeM(approach);
    float wallDistanceM = drawnRadiusM * facing / sqrt(max(1.0 - axisCosine * axisCosine, 0.01));
    float wallAlongM = getAlongM(approach) - wallDistanceM * axisCosine;
    float outsideDistancePx = getOutsideDistancePx(approach);

    vec3 litColor = applyLight(strokeColor.rgb, approach.xyz - ray * facing, ray);
    float collar = getRingCoverage(wallAlongM, DROP_LINE_SPACING_M, 0.018);
    float hoop = assumedRatio * getHoopCoverage(wallAlongM);
    // Opaque edges keep the symbol's colour where the hollow middle mixes with a pipe behind.
    float rail = assumedRatio * getCoverage(-outsideDistancePx - max(2.0, 0.34 * radiusPx));
    vec3 wallColor = litColor * (1.0 - 0.3 * collar);
    vec3 color = mix(strokeColor.rgb, wallColor, smoothstep(1.0, 4.0, radiusPx) * (1.0 - rail));
    // A tube of a few pixels needs all of them to show its colour.
    color = mix(color, vec3(1.0), 0.5 * hoop * smoothstep(1.0, 2.0, radiusPx));

    float wallAlpha = mix(1.0, HOLLOW_ALPHA, assumedRatio * (1.0 - max(hoop, rail)));
    float dash = getDashCoverage(wallAlongM / DASH_UNIT_M, int(dashStyleIndex));
    vec4 body = premultiply(color, strokeColor.a * wallAlpha * mix(DASH_GAP_ALPHA, 1.0, dash));
    vec4 result = applyShadedEdge(body, outsideDistancePx) * opacity;

    // Logarithmic depth resolves millimetres in Android's 16 bits.
    float viewDepthM = max(wallDistanceM * ray.z - getViewZ(approach), 0.0);
    float depth = min(log2(1.0 + viewDepthM) / 14.0, 0.99);
    bool isSolid = result.a > MAX_TRANSLUCENT_ALPHA;
    bool isSolidEdge = !isSolid && body.a * opacity > MAX_TRANSLUCENT_ALPHA;
    bool isTranslucent = !isSolid && !isSolidEdge;
    gl_FragDepth = isSolidEdge ? SOLID_EDGE_DEPTH : depth;
    if (isTranslucent != IS_TRANSLUCENT_PASS) return vec4(0.0);
    return result * getAssetFade(getGroundOffset(approach));
  }
`;

/**
 * A pipe at its depth. It is solid when the depth is known, and a hollow cage when it is assumed.
 * This shader draws the fragments that hide what is behind them.
 */
export const TUBE_SHADER = createSegmentShader({
  vertex: VERTEX,
  fragment: `const bool IS_TRANSLUCENT_PASS = false;${FRAGMENT}`,
});

/** Draws the fragments that `TUBE_SHADER` omits: hollow walls, dash gaps and faint layers. */
export const TRANSLUCENT_TUBE_SHADER = createSegmentShader({
  vertex: VERTEX,
  fragment: `const bool IS_TRANSLUCENT_PASS = true;${FRAGMENT}`,
  cullCondition: /* glsl */ `
    assumedRatio == 0.0 &&
    int(dashStyleIndex) == ${DASH_STYLES.indexOf('solid')} &&
    strokeColor.a * opacity > 0.99`,
});
