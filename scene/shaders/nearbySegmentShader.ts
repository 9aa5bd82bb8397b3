/** Vertex code for what is drawn only near the anchor. */
export const NEARBY_SEGMENT_SOURCE = /* glsl */ `
  in vec3 position;
  in vec4 startVertex;
  in vec4 endVertex;
  in float startAlongM;
  in float endAlongM;
  in vec4 feature;

  // The offset from the anchor of the point at ratio along the instance's segment.
  vec2 getSegmentOffset(float ratio) {
    return mix(startVertex.xy - anchorPosition, endVertex.xy - anchorPosition, ratio);
  }

  vec2 getSegmentDirection() {
    vec2 segment = endVertex.xy - startVertex.xy;
    return length(segment) > 1e-4 ? normalize(segment) : vec2(1.0, 0.0);
  }

  // Returns whether a part of the segment is in range, and sets ratios to the ends of that part.
  bool findNearbyPart(float rangeM, out vec2 ratios) {
    vec2 start = getSegmentOffset(0.0);
    vec2 direction = getSegmentDirection();
    float lengthM = max(distance(startVertex.xy, endVertex.xy), 1e-4);
    float nearestM = -dot(start, direction);
    ratios = clamp((nearestM + vec2(-rangeM, rangeM)) / lengthM, 0.0, 1.0);
    return endAlongM > 0.0 && length(start + direction * clamp(nearestM, 0.0, lengthM)) < rangeM;
  }
`;
