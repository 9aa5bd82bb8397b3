import { createShaderSource } from './commonShader';
import { NEARBY_SEGMENT_SOURCE } from './nearbySegmentShader';

const HALF_WIDTH_SOURCE = /* glsl */ `
  uniform float positionUncertaintyM;
  uniform float headingUncertaintyRatio;
  uniform float recordAccuracyM;

  // The three errors are independent, so they add in quadrature.
  float getBandHalfWidthM(vec2 traceOffset) {
    float headingErrorM = length(traceOffset) * headingUncertaintyRatio;
    return length(vec3(positionUncertaintyM, headingErrorM, recordAccuracyM));
  }
`;

/** The ground on each side of a trace under which the pipe may really be. */
export const BAND_SHADER = createShaderSource({
  varyings: /* glsl */ `
    varying vec2 groundOffset;
    flat varying vec4 traceEnds;
    flat varying vec3 bandColor;
  `,
  vertex: /* glsl */ `
    ${NEARBY_SEGMENT_SOURCE}
    ${HALF_WIDTH_SOURCE}

    void main() {
      vec2 ratios;
      bool isInRange = findNearbyPart(detailRangeM + getBandHalfWidthM(vec2(0.0)), ratios);
      traceEnds = vec4(getSegmentOffset(ratios.x), getSegmentOffset(ratios.y));
      float extentM = 1.1 * max(getBandHalfWidthM(traceEnds.xy), getBandHalfWidthM(traceEnds.zw));
      vec2 direction = getSegmentDirection();
      vec2 side = vec2(-direction.y, direction.x);
      vec2 end = position.x < 0.0 ? traceEnds.xy : traceEnds.zw;
      groundOffset = end + (direction * position.x + side * position.y) * extentM;
      bandColor = unpackBytes(feature.x) / 255.0;
      gl_Position = isInRange
        ? convertToClip(vec3(anchorPosition + groundOffset, 0.0))
        : CULLED_POSITION;
    }
  `,
  fragment: /* glsl */ `
    ${HALF_WIDTH_SOURCE}

    void main() {
      vec2 trace = traceEnds.zw - traceEnds.xy;
      float ratio = dot(groundOffset - traceEnds.xy, trace) / max(dot(trace, trace), 1e-8);
      vec2 traceOffset = traceEnds.xy + trace * clamp(ratio, 0.0, 1.0);
      float halfWidthM = max(getBandHalfWidthM(traceOffset), 1e-3);
      float distanceM = distance(groundOffset, traceOffset);
      float outsideM = distanceM - halfWidthM;
      float coverage = clamp(0.5 - outsideM / max(fwidth(outsideM), 1e-6), 0.0, 1.0);

      // Like a probability density, a wide band is faint and has no peak on its trace.
      float edgeAlpha = mix(0.09, 0.05, smoothstep(0.6, 3.0, halfWidthM));
      float peakAlpha = 0.2 / max(halfWidthM, 1.0) * (1.0 - smoothstep(0.0, 0.5 * halfWidthM, distanceM));
      float alpha = (edgeAlpha + peakAlpha) * coverage * opacity;
      fragmentColor = premultiply(bandColor, alpha);
    }
  `,
});

/** Copies the bands to the screen. A stipple and an outline keep the faint tint visible in sunlight. */
export const BAND_COMPOSITE_SHADER = createShaderSource({
  varyings: 'varying vec2 groundPosition;',
  vertex: /* glsl */ `
    in vec3 position;

    void main() {
      groundPosition = anchorPosition + position.xy * detailRangeM;
      gl_Position = convertToClip(vec3(groundPosition, 0.0));
    }
  `,
  fragment: /* glsl */ `
    uniform sampler2D bandTexture;

    const float MIN_BAND_ALPHA = 0.045;
    const float MARK_ALPHA = 0.5;
    const float OUTLINE_WIDTH_PX = 1.5;
    const float DOT_SPACING_M = 0.2;
    const float DOT_RADIUS_M = 0.009;

    vec4 readBand(float rightPx, float upPx) {
      return texture(bandTexture, (gl_FragCoord.xy / pixelRatio + vec2(rightPx, upPx)) / viewSizePx);
    }

    float getOutlineCoverage(float alpha) {
      float minAlpha = min(
        min(readBand(-OUTLINE_WIDTH_PX, 0.0).a, readBand(OUTLINE_WIDTH_PX, 0.0).a),
        min(readBand(0.0, -OUTLINE_WIDTH_PX).a, readBand(0.0, OUTLINE_WIDTH_PX).a)
      );
      return 1.0 - smoothstep(0.0, 0.5, minAlpha / max(alpha, 1e-3));
    }

    float getStippleCoverage() {
      vec2 dotOffset = mod(groundPosition, DOT_SPACING_M) - 0.5 * DOT_SPACING_M;
      float metersPerPx = length(vec2(getChangePerPixel(groundPosition.x), getChangePerPixel(groundPosition.y)));
      float resolution = 1.0 - smoothstep(DOT_RADIUS_M, 5.0 * DOT_RADIUS_M, metersPerPx);
      return getCoverage((length(dotOffset) - DOT_RADIUS_M) / metersPerPx) * resolution;
    }

    void main() {
      vec4 band = readBand(0.0, 0.0);
      float mark = max(getOutlineCoverage(band.a), getStippleCoverage());
      mark *= smoothstep(0.5 * MIN_BAND_ALPHA, MIN_BAND_ALPHA, band.a);
      float fade = getDetailFade(groundPosition - anchorPosition);
      fragmentColor = band * mix(1.0, MARK_ALPHA / max(band.a, 0.01), mark) * fade;
    }
  `,
});
