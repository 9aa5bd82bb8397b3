import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SymbolSwatch } from '@/components/symbology/SymbolSwatch';
import { COLORS } from '@/constants/theme';
import type { MapSymbol } from '@/contract/renderer';

const USER_ICON_SIZE_PX = 48;
export const PLACE_ICON_SIZE_PX = 88;
const SYMBOL_ICON_SIZE_PX = 28;

// A native marker measures and snapshots its first child, so that view must not be flattened away.

export function SymbolIcon({ symbol }: { symbol: MapSymbol }): ReactElement {
  return (
    <View collapsable={false}>
      <SymbolSwatch symbol={symbol} geometryType="point" sizePx={SYMBOL_ICON_SIZE_PX} />
    </View>
  );
}

/** The location dot. Its arrowhead points up. */
export function UserIcon({ hasHeading }: { hasHeading: boolean }): ReactElement {
  const paint = { fill: COLORS['primary-dark'], stroke: COLORS['on-primary'] };
  return (
    <View collapsable={false}>
      <Svg width={USER_ICON_SIZE_PX} height={USER_ICON_SIZE_PX} viewBox="-24 -24 48 48">
        {hasHeading && (
          <Path d="M0 -22L9 -10Q0 -15 -9 -10Z" strokeWidth={2} strokeLinejoin="round" {...paint} />
        )}
        <Circle r={8.5} strokeWidth={3} {...paint} />
      </Svg>
    </View>
  );
}

/** A pin whose tip is the centre of the icon. */
export function PlaceIcon(): ReactElement {
  return (
    <View collapsable={false}>
      <Svg width={PLACE_ICON_SIZE_PX} height={PLACE_ICON_SIZE_PX} viewBox="-44 -44 88 88">
        <Path
          d="M0 0L-12 -19A14.5 14.5 0 1 1 12 -19Z"
          fill={COLORS.text}
          stroke={COLORS['on-primary']}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cy={-27} r={5} fill={COLORS['on-primary']} />
      </Svg>
    </View>
  );
}
