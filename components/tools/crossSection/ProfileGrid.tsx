import { Fragment, type ReactElement } from 'react';
import { Line, Path, Text as SvgText } from 'react-native-svg';

import { COLORS, FONT_FAMILIES } from '@/constants/theme';
import { PROFILE_FONT_SIZE_PX, type ProfileLayout } from '@/domain/measurement/profileLayout';
import { useFormatter } from '@/hooks/useSettings';

const CORNER_RADIUS_PX = 10;
/** Half the width of the longest offset label, which must not be cut off at the right edge. */
const OFFSET_LABEL_MARGIN_PX = 12;
const TICK_TEXT_PROPS = {
  fontFamily: FONT_FAMILIES.mono,
  fontSize: PROFILE_FONT_SIZE_PX,
  fill: COLORS['text-muted'],
};

/** The soil, the ground line, the centre mark and both axes. */
export function ProfileGrid({ layout }: { layout: ProfileLayout }): ReactElement {
  const { formatLength } = useFormatter();
  const { plot, offsetAxis, depthAxis } = layout;
  const { left, right, bottom } = plot;
  const groundY = depthAxis.convertToPx(0);
  const centerX = offsetAxis.convertToPx(0);
  const soilPath = [
    `M${left} ${groundY}H${right}V${bottom - CORNER_RADIUS_PX}`,
    `Q${right} ${bottom} ${right - CORNER_RADIUS_PX} ${bottom}H${left + CORNER_RADIUS_PX}`,
    `Q${left} ${bottom} ${left} ${bottom - CORNER_RADIUS_PX}Z`,
  ].join('');
  const offsetTicksM = offsetAxis.ticksM.filter(
    (offsetM) => offsetAxis.convertToPx(Math.abs(offsetM)) <= right - OFFSET_LABEL_MARGIN_PX,
  );

  return (
    <>
      <Path d={soilPath} fill={COLORS.background} />
      {depthAxis.ticksM.map((depthM) => {
        const y = depthAxis.convertToPx(depthM);
        return (
          <Fragment key={depthM}>
            <Line x1={left} x2={right} y1={y} y2={y} stroke={COLORS.header} />
            <SvgText x={left - 6} y={y + 4} textAnchor="end" {...TICK_TEXT_PROPS}>
              {formatLength(Math.abs(depthM), 0)}
            </SvgText>
          </Fragment>
        );
      })}
      {offsetTicksM.map((offsetM) => (
        <SvgText
          key={offsetM}
          x={offsetAxis.convertToPx(offsetM)}
          y={bottom + 16}
          textAnchor="middle"
          {...TICK_TEXT_PROPS}
        >
          {formatLength(offsetM, 0)}
        </SvgText>
      ))}
      <Line
        x1={left}
        x2={right}
        y1={groundY}
        y2={groundY}
        stroke={COLORS['primary-dark']}
        strokeWidth={3}
      />
      <Path d={`M${centerX} ${groundY - 1}l-6 -10h12Z`} fill={COLORS.heading} />
    </>
  );
}
