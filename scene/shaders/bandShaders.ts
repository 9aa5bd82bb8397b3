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

      // A wide band has no outline in view, so it is denser instead, and has no peak on its trace.
      float edgeAlpha = mix(0.08, 0.15, smoothstep(2.0, 9.0, halfWidthM));
      float peakAlpha = 0.2 / max(halfWidthM, 1.0) * (1.0 - smoothstep(0.0, 0.5 * halfWidthM, distanceM));
      float alpha = (edgeAlpha + peakAlpha) * coverage * opacity;
      fragmentColor = premultiply(bandColor, alpha);
    }
  `,
});

/** Copies the bands to the screen. A cross-hatch and an outline keep the faint tint visible in sunlight. */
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
    const float OUTLINE_ALPHA = 0.5;
    const float OUTLINE_WIDTH_PX = 1.5;
    const float HATCH_SPACING_M = 0.25;
    const float HATCH_HALF_WIDTH_PX = 0.8;
    const float HATCH_SHADOW_WIDTH_PX = 1.0;
    const float MAX_HATCH_ALPHA = 0.26;
    // Turned 30° from the compass points, which many streets and pipes follow.
    const mat2 HATCH_ROTATION = mat2(0.866, 0.5, -0.5, 0.866);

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

    // Returns the coverage of a row of lines, without and with their shadows.
    vec2 getHatchCoverages(float acrossM) {
      float metersPerPx = getChangePerPixel(acrossM);
      float outsidePx = getMarkDistance(acrossM, HATCH_SPACING_M) / metersPerPx - HATCH_HALF_WIDTH_PX;
      // Lines that crowd together on the screen would flicker.
      float separation = smoothstep(3.0, 12.0, HATCH_SPACING_M / metersPerPx);
      return vec2(getCoverage(outsidePx), getCoverage(outsidePx - HATCH_SHADOW_WIDTH_PX)) * separation;
    }

    // Crossed lines cannot pass for traces. Their shadows show on pale concrete.
    vec4 applyHatch(vec4 band, vec3 color) {
      vec2 hatchPosition = HATCH_ROTATION * groundPosition;
      vec2 coverages = max(getHatchCoverages(hatchPosition.x), getHatchCoverages(hatchPosition.y));
      float alpha = min(1.7 * band.a, MAX_HATCH_ALPHA);
      return band + vec4(color * coverages.x, mix(coverages.x, coverages.y, 0.6)) * alpha;
    }

    void main() {
      vec4 band = readBand(0.0, 0.0);
      vec3 color = band.rgb / max(band.a, 0.01);
      float outline = getOutlineCoverage(band.a) * smoothstep(0.5 * MIN_BAND_ALPHA, MIN_BAND_ALPHA, band.a);
      float fade = getDetailFade(groundPosition - anchorPosition);
      fragmentColor = mix(applyHatch(band, color), premultiply(color, OUTLINE_ALPHA), outline) * fade;
    }
  `,
});
