/** Vertex code for what is drawn only near the anchor. */
export const NEARBY_SEGMENT_SOURCE = /* glsl */ `
  in vec3 position;
  in vec4 startVertex;
  in vec4 endVertex;
  in float startAlongM;
  in float endAlongM;
  in vec4 feature;

  // The part of the instance's segment that is in range, in ground offsets from the anchor.
  struct NearbySegment {
    bool isInRange;
    vec2 direction;
    vec2 ratios;
    vec2 start;
    vec2 end;
  };

  NearbySegment findNearbySegment(float rangeM) {
    vec2 start = startVertex.xy - anchorPosition;
    vec2 end = endVertex.xy - anchorPosition;
    float lengthM = max(distance(start, end), 1e-4);
    vec2 direction = lengthM > 1e-4 ? (end - start) / lengthM : vec2(1.0, 0.0);
    float nearestM = -dot(start, direction);
    float distanceM = length(start + direction * clamp(nearestM, 0.0, lengthM));
    vec2 ratios = clamp((nearestM + vec2(-rangeM, rangeM)) / lengthM, 0.0, 1.0);
    bool isInRange = endAlongM > 0.0 && distanceM < rangeM;
    return NearbySegment(isInRange, direction, ratios, mix(start, end, ratios.x), mix(start, end, ratios.y));
  }
`;
