import { createShaderSource } from './commonShader';

const POINT_INPUTS = /* glsl */ `
  in vec3 position;
  in vec4 pointVertex;
  in vec4 feature;
`;

/** The translucent cylinder under a manhole or a valve. It has no floor when its depth is assumed. */
export const SHAFT_SHADER = createShaderSource({
  varyings: /* glsl */ `
    varying vec2 wallNormal;
    varying vec2 eyeOffset;
    varying float depthRatio;
    flat varying vec4 shaftColor;
    flat varying float assumedRatio;
  `,
  vertex: /* glsl */ `
    ${POINT_INPUTS}
    uniform vec3 cameraPosition;

    void main() {
      vec2 groundOffset = pointVertex.xy - anchorPosition;
      float fade = getDetailFade(0.6 * groundOffset) * getRangeFade(groundOffset);
      vec2 wallPosition = pointVertex.xy + position.xy * feature.z;
      wallNormal = position.xy;
      eyeOffset = cameraPosition.xy - wallPosition;
      depthRatio = position.z + 0.5;
      shaftColor = vec4(unpackBytes(feature.x) / 255.0, fade);
      assumedRatio = float(isHeightAssumed(pointVertex));
      gl_Position = fade > 0.0
        ? convertToClip(vec3(wallPosition, depthRatio * getHeightM(pointVertex)))
        : CULLED_POSITION;
    }
  `,
  fragment: /* glsl */ `
    void main() {
      float facing = dot(normalize(wallNormal), eyeOffset) / max(length(eyeOffset), 1e-4);
      float grazing = 1.0 - facing * facing;
      float floorRing = getCoverage((1.0 - depthRatio) / getChangePerPixel(depthRatio) - 1.5);
      float wallAlpha = 0.2 + 0.36 * grazing * grazing;
      float alpha = mix(max(wallAlpha, 0.9 * floorRing), wallAlpha * (1.0 - depthRatio * depthRatio), assumedRatio);
      vec3 color = shaftColor.rgb * (facing > 0.0 ? 1.0 : 0.6);
      fragmentColor = premultiply(color, clamp(alpha, 0.0, 1.0) * shaftColor.a * opacity);
    }
  `,
});

/** The ring on the ground at a point asset. The real cover stays visible inside it. */
export const RIM_SHADER = createShaderSource({
  varyings: /* glsl */ `
    varying vec2 centerOffset;
    flat varying vec4 rimColor;
    flat varying float radiusM;
    flat varying float haloWidthPx;
  `,
  vertex: /* glsl */ `
    ${POINT_INPUTS}

    void main() {
      radiusM = feature.z;
      centerOffset = position.xy * (1.3 * radiusM + 0.15);
      rimColor = vec4(unpackBytes(feature.x) / 255.0, getAssetFade(pointVertex.xy - anchorPosition));
      haloWidthPx = getHaloWidthPx(feature.w);
      gl_Position = convertToClip(vec3(pointVertex.xy + centerOffset, 0.0));
    }
  `,
  fragment: /* glsl */ `
    void main() {
      float distanceM = length(centerOffset);
      float metersPerPx = getChangePerPixel(distanceM);
      float outsideDistancePx = (distanceM - radiusM) / metersPerPx;
      float ringWidthPx = max(0.06 * radiusM / metersPerPx, 2.0);
      vec4 cover = premultiply(0.25 * rimColor.rgb, 0.4);
      vec4 body = mix(vec4(rimColor.rgb, 1.0), cover, getCoverage(outsideDistancePx + ringWidthPx));
      fragmentColor = applyEdge(body, outsideDistancePx, haloWidthPx) * rimColor.a * opacity;
    }
  `,
});
