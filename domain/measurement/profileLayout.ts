import { clamp } from '@/domain/math/numberRange';
import type { Rectangle } from '@/domain/viewport/screenGeometry';

import type { Crossing, CrossSection } from './crossSection';
import { createProfileAxes, type Axis } from './profileAxes';

export const PROFILE_HEIGHT_PX = 196;
export const PROFILE_FONT_SIZE_PX = 12;
export const TAG_RADIUS_PX = 9;
/** The advance width of Space Mono, as a share of the font size. */
const CHARACTER_WIDTH_PX = PROFILE_FONT_SIZE_PX * 0.612;
const LABEL_HEIGHT_PX = 16;
const LABEL_GAP_PX = 3;
const TAG_PITCH_PX = 2 * TAG_RADIUS_PX + 3;
const MIN_MARKER_RADIUS_PX = 6;
const MARGINS_PX: Rectangle = { left: 44, top: 32, right: 8, bottom: 22 };

export interface ProfileMarker {
  crossing: Crossing;
  /** The crossing's number in the list under the profile, from 1. */
  ordinal: number;
  x: number;
  y: number;
  radiusXPx: number;
  radiusYPx: number;
  /** The centre of the numbered tag above the plot; null when there is no room for it. */
  tagX: number | null;
  /** Null when the label would cover a marker or another label. */
  label: (Rectangle & { text: string }) | null;
}

export interface ProfileLayout {
  plot: Rectangle;
  offsetAxis: Axis;
  depthAxis: Axis;
  markers: ProfileMarker[];
}

function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function isContained(inner: Rectangle, outer: Rectangle): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

function getMarkerBounds(
  { x, y, radiusXPx, radiusYPx }: ProfileMarker,
  marginPx: number,
): Rectangle {
  const [reachXPx, reachYPx] = [radiusXPx + marginPx, radiusYPx + marginPx];
  return { left: x - reachXPx, top: y - reachYPx, right: x + reachXPx, bottom: y + reachYPx };
}

/** Lists the positions right of, left of, below and above the marker. */
function listLabelCandidates(marker: ProfileMarker, text: string): Rectangle[] {
  const widthPx = (text.length + 0.5) * CHARACTER_WIDTH_PX;
  const { x, y } = marker;
  const bounds = getMarkerBounds(marker, LABEL_GAP_PX);
  return [
    [bounds.right, y - LABEL_HEIGHT_PX / 2],
    [bounds.left - widthPx, y - LABEL_HEIGHT_PX / 2],
    [x - widthPx / 2, bounds.bottom],
    [x - widthPx / 2, bounds.top - LABEL_HEIGHT_PX],
  ].map(([left, top]) => ({ left, top, right: left + widthPx, bottom: top + LABEL_HEIGHT_PX }));
}

/** `markerZones` has the area of each marker that the labels of the others stay out of. */
function positionLabels(
  markers: ProfileMarker[],
  plot: Rectangle,
  markerZones: Rectangle[],
  formatLabel: (marker: ProfileMarker) => string,
): void {
  const exclusionZones = [...markerZones];
  markers.forEach((marker, markerIndex) => {
    const text = formatLabel(marker);
    const bounds = listLabelCandidates(marker, text).find(
      (candidate) =>
        isContained(candidate, plot) &&
        exclusionZones.every(
          (zone, index) => index === markerIndex || !areOverlapping(candidate, zone),
        ),
    );
    marker.label = bounds ? { ...bounds, text } : null;
    if (!bounds) return;
    exclusionZones.push({
      ...bounds,
      left: bounds.left - CHARACTER_WIDTH_PX,
      right: bounds.right + CHARACTER_WIDTH_PX,
    });
  });
}

/** Moves ascending positions at least `TAG_PITCH_PX` apart, within `minX` and `maxX`. */
function spreadPositions(positions: number[], minX: number, maxX: number): number[] {
  const lastIndex = positions.length - 1;
  const clamped = positions.map((x, index) =>
    clamp(x, minX + index * TAG_PITCH_PX, maxX - (lastIndex - index) * TAG_PITCH_PX),
  );
  const pushedRight = [...clamped];
  const pushedLeft = [...clamped];
  for (let index = 1; index <= lastIndex; index++) {
    pushedRight[index] = Math.max(pushedRight[index], pushedRight[index - 1] + TAG_PITCH_PX);
  }
  for (let index = lastIndex - 1; index >= 0; index--) {
    pushedLeft[index] = Math.min(pushedLeft[index], pushedLeft[index + 1] - TAG_PITCH_PX);
  }
  return pushedRight.map((x, index) => (x + pushedLeft[index]) / 2);
}

/** With more crossings than tags fit, every nth is tagged and the others can be counted. */
function positionTags(markers: ProfileMarker[], widthPx: number): void {
  const stride = Math.ceil(markers.length / Math.floor(widthPx / TAG_PITCH_PX));
  const taggedMarkers = markers.filter((_, index) => index % stride === 0);
  const markerXs = taggedMarkers.map(({ x }) => x);
  spreadPositions(markerXs, TAG_PITCH_PX / 2, widthPx - TAG_PITCH_PX / 2).forEach((x, index) => {
    taggedMarkers[index].tagX = x;
  });
}

export function computeProfileLayout(
  section: CrossSection,
  widthPx: number,
  unitLengthM: number,
  formatLabel: (crossing: Crossing) => string,
): ProfileLayout {
  const plot = {
    ...MARGINS_PX,
    right: widthPx - MARGINS_PX.right,
    bottom: PROFILE_HEIGHT_PX - MARGINS_PX.bottom,
  };
  const { offsetAxis, depthAxis } = createProfileAxes(section, plot, unitLengthM);
  const markers = section.crossings.map((crossing, index): ProfileMarker => {
    const radiusM = (crossing.depth.diameterM ?? 0) / 2;
    return {
      crossing,
      ordinal: index + 1,
      x: offsetAxis.convertToPx(crossing.offsetM),
      y: depthAxis.convertToPx(crossing.depth.centerDepthM),
      // The axes differ in scale, and a large pipe must show both its cover and its clearance.
      radiusXPx: Math.max(MIN_MARKER_RADIUS_PX, radiusM * offsetAxis.pxPerMeter),
      radiusYPx: Math.max(MIN_MARKER_RADIUS_PX, radiusM * depthAxis.pxPerMeter),
      tagX: null,
      label: null,
    };
  });
  positionTags(markers, widthPx);
  // A label keeps further from other markers than from its own, so that its owner is evident.
  const zones = markers.map((marker) => getMarkerBounds(marker, 3 * LABEL_GAP_PX));
  positionLabels(markers, plot, zones, ({ crossing }) => formatLabel(crossing));
  // An unlabelled marker must not borrow a label, least of all a deeper one from under it.
  if (markers.some(({ label }) => label === null)) {
    const columns = zones.map((zone) => ({ ...zone, bottom: plot.bottom }));
    positionLabels(
      markers,
      plot,
      columns,
      ({ crossing, ordinal }) => `${ordinal}: ${formatLabel(crossing)}`,
    );
  }
  return { plot, offsetAxis, depthAxis, markers };
}
