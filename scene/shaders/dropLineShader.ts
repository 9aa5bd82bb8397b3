import { createShaderSource } from './commonShader';
import { NEARBY_SEGMENT_SOURCE } from './nearbySegmentShader';

/** Dotted verticals from a trace to its tube, painted on one vertical quad per segment. */
export const DROP_LINE_SHADER = createShaderSource({
  varyings: /* glsl */ `
    varying vec2 groundOffset;
    varying float alongM;
    varying float heightM;
    flat varying vec3 lineColor;
  `,
  vertex: /* glsl */ `
    ${NEARBY_SEGMENT_SOURCE}

    void main() {
      vec2 ratios;
      bool isInRange = findNearbyPart(detailRangeM, ratios);
      float ratio = position.x < 0.0 ? ratios.x : ratios.y;
      float axisHeightM = mix(getHeightM(startVertex), getHeightM(endVertex), ratio);
      float wallHeightM = axisHeightM - clamp(axisHeightM, -feature.z, feature.z);
      groundOffset = getSegmentOffset(ratio);
      alongM = mix(startAlongM, endAlongM, ratio);
      heightM = position.y < 0.0 ? wallHeightM : 0.0;
      lineColor = unpackBytes(feature.x) / 255.0;
      gl_Position = isInRange
        ? convertToClip(vec3(anchorPosition + groundOffset, heightM))
        : CULLED_POSITION;
    }
  `,
  fragment: /* glsl */ `
    const float HALF_WIDTH_PX = 1.3;
    const float DOT_SPACING_M = 0.05;
    // A longer dot would read as the dash of a trace.
    const float MAX_DOT_HALF_LENGTH_PX = 1.5;

    void main() {
      float alongPerPixelM = getChangePerPixel(alongM);
      float line = getCoverage(getMarkDistance(alongM, DROP_LINE_SPACING_M) / alongPerPixelM - HALF_WIDTH_PX);
      float heightPerPixelM = getChangePerPixel(heightM);
      float dotHalfLengthM = min(0.3 * DOT_SPACING_M, MAX_DOT_HALF_LENGTH_PX * heightPerPixelM);
      float dotDistanceM = getMarkDistance(heightM, DOT_SPACING_M) - dotHalfLengthM;
      float dots = getCoverage(dotDistanceM / heightPerPixelM);
      // Lines that crowd together on the screen would read as a wall.
      float separation = smoothstep(5.0, 16.0, DROP_LINE_SPACING_M / alongPerPixelM);
      float fade = getDetailFade(1.5 * groundOffset) * getRangeFade(groundOffset);
      float alpha = line * dots * separation * opacity * fade;
      fragmentColor = premultiply(lineColor, alpha);
    }
  `,
});
