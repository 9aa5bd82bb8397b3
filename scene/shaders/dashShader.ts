import { DASH_PATTERNS } from '@/domain/symbology/dashPatterns';

/** Generates the branch for the pattern at `index`, which alternates marks and gaps. */
function formatPatternBranch(pattern: readonly number[], index: number): string {
  if (pattern.length === 0) return '';
  const period = pattern.reduce((sum, length) => sum + length);
  const marks: string[] = [];
  for (let start = 0, markIndex = 0; markIndex < pattern.length; markIndex += 2) {
    marks.push(`getDashMark(phase, blur, vec3(${start}, ${pattern[markIndex]}, ${period}))`);
    start += pattern[markIndex] + pattern[markIndex + 1];
  }
  return `if (dashStyle == ${index}) coverage = ${marks.join(' + ')};`;
}

/** `getDashCoverage` takes the distance along a line in the pattern's units. */
export const DASH_SOURCE = /* glsl */ `
  // mark holds the start and the length of one mark, and the period of its pattern.
  float getDashMark(float phase, float blur, vec3 mark) {
    float centerDistance = getMarkDistance(phase - mark.x + 0.5 * (mark.z - mark.y), mark.z);
    return clamp((0.5 * mark.y - centerDistance) / blur + 0.5, 0.0, 1.0);
  }

  float getDashCoverage(float phase, int dashStyle) {
    float phasePerPixel = getChangePerPixel(phase);
    float blur = phasePerPixel / pixelRatio;
    float coverage = 1.0;
    ${Object.values(DASH_PATTERNS).map(formatPatternBranch).join('\n')}
    // A pattern that is finer than the pixels becomes a continuous line instead of flickering.
    return mix(min(coverage, 1.0), 1.0, smoothstep(0.7, 1.4, phasePerPixel));
  }
`;
