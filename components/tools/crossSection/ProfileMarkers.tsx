import type { ReactElement } from 'react';
import { Circle, Defs, Ellipse, Path, Pattern, Rect, Text as SvgText } from 'react-native-svg';

import { COLORS, FONT_FAMILIES } from '@/constants/theme';
import {
  PROFILE_FONT_SIZE_PX,
  TAG_RADIUS_PX,
  type ProfileLayout,
  type ProfileMarker,
} from '@/domain/measurement/profileLayout';
import { isUncertaintyLow } from '@/domain/measurement/viewpoint';
import { formatCssColor } from '@/domain/symbology/colors';

const TAG_Y = TAG_RADIUS_PX + 1;
const BAND_OPACITY = 0.12;
const HATCH_PATTERN_ID = 'hatch';

interface ProfileMarkersProps {
  layout: ProfileLayout;
  positionAccuracyM: number;
}

interface MarkerProps extends ProfileMarkersProps {
  marker: ProfileMarker;
}

/** Wide bands merge into one hatching: a paler gap in a stack of tints would read as clear ground. */
function HatchPattern(): ReactElement {
  return (
    <Defs>
      <Pattern id={HATCH_PATTERN_ID} patternUnits="userSpaceOnUse" width={10} height={10}>
        <Path d="M-1 1L1-1M0 10L10 0M9 11L11 9" stroke={COLORS.border} />
      </Pattern>
    </Defs>
  );
}

/** The strip of ground in which the line lies, given the accuracy of its record and the position. */
function UncertaintyBand({
  marker: { crossing, x },
  layout,
  positionAccuracyM,
}: MarkerProps): ReactElement {
  const { plot, offsetAxis } = layout;
  const halfWidthPx =
    Math.hypot(crossing.recordAccuracyM, positionAccuracyM) * offsetAxis.pxPerMeter;
  const left = Math.max(plot.left, x - halfWidthPx);
  const right = Math.min(plot.right, x + halfWidthPx);
  const fill = isUncertaintyLow(positionAccuracyM)
    ? formatCssColor(crossing.color, BAND_OPACITY)
    : `url(#${HATCH_PATTERN_ID})`;
  return (
    <Rect x={left} y={plot.top} width={right - left} height={plot.bottom - plot.top} fill={fill} />
  );
}

function NumberTag({ marker, layout: { plot } }: MarkerProps): ReactElement | null {
  const { crossing, ordinal, x, y, tagX } = marker;
  if (tagX === null) return null;
  const color = formatCssColor(crossing.color);
  const leaderPath = `M${tagX} ${TAG_Y + TAG_RADIUS_PX}L${x} ${plot.top}V${y}`;
  return (
    <>
      <Path d={leaderPath} fill="none" stroke={color} strokeWidth={1.5} strokeDasharray="2 3" />
      <Circle
        cx={tagX}
        cy={TAG_Y}
        r={TAG_RADIUS_PX}
        fill={COLORS.surface}
        stroke={color}
        strokeWidth={2}
      />
      <SvgText
        x={tagX}
        y={TAG_Y + 4}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES['mono-bold']}
        fontSize={11}
        fill={COLORS.text}
      >
        {ordinal}
      </SvgText>
    </>
  );
}

/** A disc, or a ring when the depth is assumed. The outline keeps pale colours visible. */
function Pipe({ marker: { crossing, x, y, radiusXPx, radiusYPx } }: MarkerProps): ReactElement {
  return (
    <>
      <Ellipse
        cx={x}
        cy={y}
        rx={radiusXPx}
        ry={radiusYPx}
        fill={formatCssColor(crossing.color)}
        stroke={COLORS.scrim}
      />
      {crossing.depth.depthSource === 'assumed' && (
        <Ellipse cx={x} cy={y} rx={radiusXPx - 3} ry={radiusYPx - 3} fill={COLORS.surface} />
      )}
    </>
  );
}

function DepthLabel({ marker: { label } }: MarkerProps): ReactElement | null {
  if (!label) return null;
  const { left, top, right, bottom, text } = label;
  return (
    <>
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        rx={5}
        fill={COLORS.surface}
        fillOpacity={0.9}
      />
      <SvgText
        x={(left + right) / 2}
        y={bottom - 4}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.mono}
        fontSize={PROFILE_FONT_SIZE_PX}
        fill={COLORS.text}
      >
        {text}
      </SvgText>
    </>
  );
}

/** From back to front, so that no leader covers a pipe or a label. */
const MARKER_PARTS = [NumberTag, Pipe, DepthLabel];

export function ProfileMarkers(props: ProfileMarkersProps): ReactElement {
  // A small pipe is drawn after a large one that it overlaps.
  const markers = [...props.layout.markers].sort(
    (first, second) => second.radiusYPx - first.radiusYPx,
  );
  return (
    <>
      <HatchPattern />
      {markers.map((marker) => (
        <UncertaintyBand key={marker.ordinal} marker={marker} {...props} />
      ))}
      {MARKER_PARTS.flatMap((Part, partIndex) =>
        markers.map((marker) => (
          <Part key={`${partIndex}/${marker.ordinal}`} marker={marker} {...props} />
        )),
      )}
    </>
  );
}
