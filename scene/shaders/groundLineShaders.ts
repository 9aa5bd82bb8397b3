import { DASH_STYLES } from '../buffers/packSymbol';
import { createSegmentShader } from './segmentShader';

const GROUND_AXIS_SOURCE = /* glsl */ `
  vec3 getAxisPosition(vec4 vertex) {
    return vec3(vertex.xy, 0.0);
  }
`;

/** The dashes on the ground directly above a pipe, like a locator's paint. */
export const TRACE_SHADER = createSegmentShader({
  vertex: /* glsl */ `
    ${GROUND_AXIS_SOURCE}

    void setStrokeSize(float widthPx) {
      radiusM = 0.012;
      minRadiusPx = 1.1;
      haloWidthPx = max(0.5 * haloWidthPx, getContrastWidthPx());
    }
  `,
  fragment: /* glsl */ `
    const float DASH_UNIT_M = 0.1;

    vec4 shadeStroke(vec4 approach, vec3 ray) {
      float dash = getDashCoverage(getAlongM(approach) / DASH_UNIT_M, ${DASH_STYLES.indexOf('dash')});
      vec4 paint = applyShadedEdge(vec4(strokeColor.rgb, 1.0), getOutsideDistancePx(approach));
      vec2 groundOffset = getGroundOffset(approach);
      return paint * dash * opacity * getDetailFade(groundOffset) * getRangeFade(groundOffset);
    }
  `,
});

/** A polygon's boundary or an annotation, seen in perspective. */
export const GROUND_LINE_SHADER = createSegmentShader({
  vertex: /* glsl */ `
    ${GROUND_AXIS_SOURCE}

    void setStrokeSize(float widthPx) {
      radiusM = 0.012;
      minRadiusPx = clamp(0.5 * widthPx, 1.25, 3.0);
      haloWidthPx = max(0.5 * haloWidthPx, getContrastWidthPx());
    }
  `,
  fragment: /* glsl */ `
    const float DASH_UNIT_M = 0.12;
    const float DASH_GAP_ALPHA = 0.3;

    vec4 shadeStroke(vec4 approach, vec3 ray) {
      float dash = getDashCoverage(getAlongM(approach) / DASH_UNIT_M, int(dashStyleIndex));
      vec4 line = applyEdge(vec4(strokeColor.rgb, 1.0), getOutsideDistancePx(approach), haloWidthPx);
      return line * mix(DASH_GAP_ALPHA, 1.0, dash) * opacity * getAssetFade(getGroundOffset(approach));
    }
  `,
});

/** A line of constant screen width, as a 2D map draws it. */
export const PLAN_LINE_SHADER = createSegmentShader({
  vertex: /* glsl */ `
    ${GROUND_AXIS_SOURCE}

    void setStrokeSize(float widthPx) {
      radiusM = 0.0;
      minRadiusPx = max(0.5 * widthPx * getOverviewScale(), 0.6);
    }
  `,
  fragment: /* glsl */ `
    const float CASING_WIDTH_PX = 0.9;
    const float CASING_ALPHA = 0.55;
    // ITU-R BT.709.
    const vec3 LUMA_WEIGHTS = vec3(0.2126, 0.7152, 0.0722);

    // A pale line, such as a yellow gas main, has little contrast with the grey background.
    float getCasingAlpha(float outsideDistancePx) {
      float paleRatio = smoothstep(0.58, 0.68, dot(strokeColor.rgb, LUMA_WEIGHTS));
      float widthPx = CASING_WIDTH_PX * getOverviewScale();
      float coverage = getCoverage(outsideDistancePx - widthPx) - getCoverage(outsideDistancePx);
      return CASING_ALPHA * paleRatio * coverage;
    }

    vec4 shadeStroke(vec4 approach, vec3 ray) {
      float dashUnitM = max(2.0 * minRadiusPx, 2.0) * getPixelSizeM(approach);
      float dash = getDashCoverage(getAlongM(approach) / dashUnitM, int(dashStyleIndex));
      vec4 body = premultiply(strokeColor.rgb, strokeColor.a * dash);
      float outsideDistancePx = getOutsideDistancePx(approach);
      vec4 line = applyEdge(body, outsideDistancePx, haloWidthPx);
      line.a = min(line.a + body.a * getCasingAlpha(outsideDistancePx), 1.0);
      return line * opacity;
    }
  `,
});
