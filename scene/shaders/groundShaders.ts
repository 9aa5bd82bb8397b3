import { createShaderSource } from './commonShader';

/** A polygon's interior. */
export const FILL_SHADER = createShaderSource({
  varyings: /* glsl */ `
    varying vec2 groundOffset;
    flat varying vec4 fillColor;
  `,
  vertex: /* glsl */ `
    uniform float maxFillAlpha;
    in vec2 groundPosition;
    in vec3 fill;

    void main() {
      groundOffset = groundPosition - anchorPosition;
      fillColor = vec4(unpackBytes(fill.x) / 255.0, min(fill.y / 255.0, maxFillAlpha));
      if (fill.z == selectedFeatureIndex) fillColor.a = min(fillColor.a + 0.12, 1.0);
      gl_Position = convertToClip(vec3(groundPosition, 0.0));
    }
  `,
  fragment: /* glsl */ `
    void main() {
      fragmentColor = premultiply(fillColor.rgb, fillColor.a * opacity * getAssetFade(groundOffset));
    }
  `,
});

/** The ground surface of the below-ground view, with lines every 1 m and 10 m. */
export const GRID_SHADER = createShaderSource({
  varyings: /* glsl */ `
    varying vec2 gridPosition;
    varying vec2 unitOffset;
  `,
  vertex: /* glsl */ `
    uniform vec3 cameraPosition;
    in vec3 position;

    void main() {
      float radiusM = 20.0 + 3.0 * distance(cameraPosition, vec3(anchorPosition, 0.0));
      unitOffset = position.xy;
      gridPosition = anchorPosition + position.xy * radiusM;
      gl_Position = convertToClip(vec3(gridPosition, 0.0));
    }
  `,
  fragment: /* glsl */ `
    float getLineCoverage(float positionM, float spacingM) {
      float metersPerPx = getChangePerPixel(positionM);
      float distancePx = getMarkDistance(positionM + 0.5 * spacingM, spacingM) / metersPerPx;
      return getCoverage(distancePx - 0.5) * smoothstep(4.0, 14.0, spacingM / metersPerPx);
    }

    float getGridCoverage(float spacingM) {
      return max(getLineCoverage(gridPosition.x, spacingM), getLineCoverage(gridPosition.y, spacingM));
    }

    void main() {
      float alpha = 0.07 + 0.08 * getGridCoverage(1.0) + 0.16 * getGridCoverage(10.0);
      fragmentColor = premultiply(haloColor, alpha * (1.0 - smoothstep(0.3, 1.0, length(unitOffset))));
    }
  `,
});
