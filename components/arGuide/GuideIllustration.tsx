import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  Rect,
  Text as SvgText,
} from 'react-native-svg';

import { COLORS, FONT_FAMILIES, ILLUSTRATION_COLORS } from '@/constants/theme';
import { useFormatter } from '@/hooks/useSettings';

export const GUIDE_TOPICS = ['trace', 'band', 'depth', 'align'] as const;
type GuideTopic = (typeof GUIDE_TOPICS)[number];

const { water, gas, sewer } = ILLUSTRATION_COLORS;
const EXAMPLE_DEPTH_M = 1.5;
const BAND_OUTLINE_PATH = 'M42 54h236l34 42H8z';
const HATCH_PATH = Array.from(
  { length: 16 },
  (_, index) => `M${24 * index - 60} 100l70-50m0 50-70-50`,
).join('');

/** A cutaway of a road: its surface above, and the soil below. */
function RoadCutaway(): ReactElement {
  return (
    <>
      <Rect width={320} height={200} fill={ILLUSTRATION_COLORS.sky} />
      <Rect y={34} width={320} height={72} fill={ILLUSTRATION_COLORS.grass} />
      <Path d="M58 34h204l58 72H0z" fill={ILLUSTRATION_COLORS.road} />
      <Rect y={106} width={320} height={94} fill={COLORS.panel} />
      <Rect y={106} width={320} height={8} fill={COLORS.border} />
    </>
  );
}

function BuriedPipe(): ReactElement {
  return (
    <G stroke={water}>
      <Path d="M28 74h264" strokeWidth={4} strokeDasharray="16 10" />
      <Path d="M88 78v78M166 78v78M244 78v78" strokeWidth={2} strokeDasharray="3 5" />
      <Path d="M0 164h320" strokeWidth={18} />
      <Path d="M0 160h320" stroke={COLORS['on-overlay']} strokeOpacity={0.45} strokeWidth={4} />
    </G>
  );
}

interface DepthLabelProps {
  x: number;
  color: string;
  title: string;
  depthText: string;
}

function DepthLabel({ x, color, title, depthText }: DepthLabelProps): ReactElement {
  const textProps = { x, textAnchor: 'middle', fontSize: 16, fill: COLORS['on-overlay'] } as const;
  return (
    <>
      <G stroke={color} strokeWidth={2}>
        <Rect x={x - 58} y={26} width={116} height={48} rx={12} fill={COLORS.text} />
        <Path d={`M${x} 74v14`} />
        <Circle cx={x} cy={88} r={4} fill={color} stroke={COLORS['on-overlay']} />
      </G>
      <SvgText {...textProps} y={46} fontFamily={FONT_FAMILIES['body-bold']}>
        {title}
      </SvgText>
      <SvgText {...textProps} y={65} fontFamily={FONT_FAMILIES.body}>
        {depthText}
      </SvgText>
    </>
  );
}

function DepthDrawing(): ReactElement {
  const { t } = useTranslation();
  const length = useFormatter().formatLength(EXAMPLE_DEPTH_M);
  return (
    <>
      <G stroke={gas}>
        <Path d="M0 136h320" strokeWidth={16} strokeOpacity={0.3} />
        <Path d="M0 136h320" strokeWidth={16} strokeDasharray="3 11" />
        <Path d="M0 128h320M0 144h320" strokeWidth={2} />
        <Path d="M232 88v40" strokeWidth={2} strokeDasharray="3 5" />
      </G>
      <Path d="M0 126.5h320M0 145.5h320" stroke={COLORS.text} strokeOpacity={0.45} />
      <Path d="M0 174h320" stroke={water} strokeWidth={18} />
      <Path d="M88 88v78" stroke={water} strokeWidth={2} strokeDasharray="3 5" />
      <DepthLabel
        x={88}
        color={water}
        title={t('ar.guide.depth.recordedLayerName')}
        depthText={t('scene.depth.belowGround', { length })}
      />
      <DepthLabel
        x={232}
        color={gas}
        title={t('ar.guide.depth.assumedLayerName')}
        depthText={t('scene.depth.short.assumed')}
      />
    </>
  );
}

function BandDrawing(): ReactElement {
  return (
    <>
      <Defs>
        <ClipPath id="band">
          <Path d={BAND_OUTLINE_PATH} />
        </ClipPath>
      </Defs>
      <Path d={BAND_OUTLINE_PATH} fill={water} fillOpacity={0.2} />
      <Path d={HATCH_PATH} clipPath="url(#band)" stroke={water} strokeOpacity={0.55} />
      <Path d="M42 54h236M8 96h304" stroke={water} strokeWidth={1.5} />
      <BuriedPipe />
    </>
  );
}

function AlignDrawing(): ReactElement {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Ellipse
        cx={206}
        cy={72}
        rx={34}
        ry={13}
        fill={COLORS.text}
        stroke={COLORS.header}
        strokeWidth={2}
      />
      <Rect x={62} y={72} width={68} height={96} fill={sewer} fillOpacity={0.25} />
      <Ellipse cx={96} cy={72} rx={34} ry={13} stroke={sewer} strokeWidth={4} />
      <Path d="M0 170h320" stroke={sewer} strokeWidth={18} />
      <G stroke={COLORS['on-overlay']} strokeWidth={2.5}>
        <Path d="M138 72h26m-8-7 8 7-8 7M206 48v14m0 20v14m-24-24h14m20 0h14" />
        <Circle cx={206} cy={72} r={17} />
      </G>
    </G>
  );
}

const DRAWINGS = { trace: BuriedPipe, band: BandDrawing, depth: DepthDrawing, align: AlignDrawing };

export function GuideIllustration({ topic }: { topic: GuideTopic }): ReactElement {
  const Drawing = DRAWINGS[topic];
  return (
    <View
      aria-hidden
      className="w-full overflow-hidden rounded-sheet"
      style={{ aspectRatio: 320 / 200 }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 320 200">
        <RoadCutaway />
        <Drawing />
      </Svg>
    </View>
  );
}
