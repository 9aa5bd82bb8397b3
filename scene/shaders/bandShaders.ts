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
      NearbySegment segment = findNearbySegment();
      float extentM = 1.1 * max(getBandHalfWidthM(segment.start), getBandHalfWidthM(segment.end));
      vec2 side = vec2(-segment.direction.y, segment.direction.x);
      vec2 end = position.x < 0.0 ? segment.start : segment.end;
      groundOffset = end + (segment.direction * position.x + side * position.y) * extentM;
      traceEnds = vec4(segment.start, segment.end);
      bandColor = unpackBytes(feature.x) / 255.0;
      gl_Position = segment.isInRange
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

      // A wide band is fainter, and every band is strongest on its trace.
      float edgeAlpha = mix(0.1, 0.05, smoothstep(0.6, 3.0, halfWidthM));
      float core = 1.0 - smoothstep(0.0, min(halfWidthM, 0.55), distanceM);
      float alpha = (edgeAlpha + 0.2 * core) * coverage * opacity * getDetailFade(groundOffset);
      fragmentColor = premultiply(bandColor, alpha);
    }
  `,
});

/** Copies the bands to the screen and outlines their union, since the tint is faint in sunlight. */
export const BAND_COMPOSITE_SHADER = createShaderSource({
  varyings: 'varying vec2 texturePosition;',
  vertex: /* glsl */ `
    in vec3 position;

    void main() {
      texturePosition = 0.5 * position.xy + 0.5;
      gl_Position = vec4(position.xy, 0.0, 1.0);
    }
  `,
  fragment: /* glsl */ `
    uniform sampler2D bandTexture;

    const float OUTLINE_WIDTH_PX = 2.0;
    const float OUTLINE_GAIN = 4.0;

    float getNeighborAlpha(float rightPx, float upPx) {
      vec2 offset = vec2(rightPx, upPx) * OUTLINE_WIDTH_PX / viewSizePx;
      return texture(bandTexture, texturePosition + offset).a;
    }

    void main() {
      vec4 band = texture(bandTexture, texturePosition);
      float minAlpha = min(
        min(getNeighborAlpha(-1.0, 0.0), getNeighborAlpha(1.0, 0.0)),
        min(getNeighborAlpha(0.0, -1.0), getNeighborAlpha(0.0, 1.0))
      );
      float outline = smoothstep(0.02, 0.045, band.a) * (1.0 - smoothstep(0.0, 0.045, minAlpha));
      fragmentColor = band * mix(1.0, min(OUTLINE_GAIN, 0.4 / max(band.a, 0.01)), outline);
    }
  `,
});
