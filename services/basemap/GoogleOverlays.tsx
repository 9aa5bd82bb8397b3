import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';

import type { Position } from '@/contract/geometry';
import { formatCssColor } from '@/domain/symbology/colors';
import { DASH_PATTERNS } from '@/domain/symbology/dashPatterns';
import type { MapOverlay } from '@/domain/viewport/mapOverlay';

import type { BasemapProps } from './basemapService';

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** A thinner line is lost in sunlight and on satellite imagery. */
const MIN_LINE_WIDTH_PX = 2;

interface Appearance extends Pick<BasemapProps, 'SymbolIcon'> {
  opacity: number;
  zIndex: number;
  metersPerPx: number;
  isTrackingIcon: boolean;
}

type OverlayProps<Kind> = Appearance & { overlay: Extract<MapOverlay, { kind: Kind }> };

function convertToLatLng([longitude, latitude]: Position): LatLng {
  return { latitude, longitude };
}

function LineOverlay({
  overlay,
  opacity,
  zIndex,
  metersPerPx,
}: OverlayProps<'line'>): ReactElement {
  const { color, sizePx, dashStyle } = overlay.symbol;
  const widthPx = Math.max(MIN_LINE_WIDTH_PX, sizePx);
  const isSolid = dashStyle === 'solid';
  // Dash lengths are metres along the line on iOS, and physical pixels on Android.
  const dashUnitsPerPx = Platform.OS === 'ios' ? metersPerPx : PixelRatio.get();
  const dashPattern = DASH_PATTERNS[dashStyle].map((length) => length * widthPx * dashUnitsPerPx);
  return (
    <Polyline
      coordinates={overlay.path.map(convertToLatLng)}
      strokeColor={formatCssColor(color, opacity)}
      strokeWidth={widthPx}
      // Android turns every dash of a round-capped line into a dot.
      lineCap={isSolid ? 'round' : 'butt'}
      lineDashPattern={isSolid ? undefined : dashPattern}
      tappable={false}
      zIndex={zIndex}
    />
  );
}

function FillOverlay({ overlay, opacity, zIndex }: OverlayProps<'fill'>): ReactElement {
  const [boundary, ...holes] = overlay.rings.map((ring) => ring.map(convertToLatLng));
  return (
    <Polygon
      coordinates={boundary}
      holes={holes}
      fillColor={formatCssColor(overlay.symbol.color, opacity)}
      strokeWidth={0}
      tappable={false}
      zIndex={zIndex}
    />
  );
}

function MarkerOverlay(props: OverlayProps<'marker'>): ReactElement {
  const { overlay, opacity, zIndex, isTrackingIcon, SymbolIcon } = props;
  return (
    <Marker
      coordinate={convertToLatLng(overlay.position)}
      anchor={CENTER_ANCHOR}
      opacity={opacity}
      tappable={false}
      tracksViewChanges={isTrackingIcon}
      zIndex={zIndex}
    >
      <SymbolIcon symbol={overlay.symbol} />
    </Marker>
  );
}

/** Memoised, so that a position update does not render every overlay again. */
export const GoogleOverlays = memo(function GoogleOverlays({
  overlays,
  ...appearance
}: Appearance & { overlays: readonly MapOverlay[] }): ReactElement[] {
  return overlays.map((overlay, index) => {
    if (overlay.kind === 'line')
      return <LineOverlay key={index} overlay={overlay} {...appearance} />;
    if (overlay.kind === 'fill')
      return <FillOverlay key={index} overlay={overlay} {...appearance} />;
    return <MarkerOverlay key={index} overlay={overlay} {...appearance} />;
  });
});
