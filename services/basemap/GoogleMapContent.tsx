import { useEffect, useState, type ReactElement } from 'react';
import { Circle, Marker } from 'react-native-maps';

import { COLORS } from '@/constants/theme';
import type { UserLocation } from '@/domain/viewport/mapOverlay';

import type { BasemapProps } from './basemapService';
import { CENTER_ANCHOR, GoogleOverlays } from './GoogleOverlays';

type ContentProps = Pick<
  BasemapProps,
  | 'overlaysByLayer'
  | 'layerOpacities'
  | 'highlights'
  | 'userLocation'
  | 'place'
  | 'SymbolIcon'
  | 'UserIcon'
  | 'PlaceIcon'
> & { metersPerPx: number; isNorthUp: boolean };

/** The time that a marker's view gets to lay out and to decode its picture. */
const ICON_TRACKING_DURATION_MS = 1000;

/** A marker shows a snapshot of its view, which is taken again on each frame while it is tracked. */
function useIsTrackingIcons(): boolean {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), ICON_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isTracking;
}

/** Returns a React key that changes with the identity of `value`. */
function useIdentityKey(value: unknown): number {
  const [current, setCurrent] = useState({ value, key: 0 });
  if (current.value !== value) setCurrent({ value, key: current.key + 1 });
  return current.key;
}

function UserGroup(props: ContentProps & { userLocation: UserLocation }): ReactElement {
  const { userLocation, UserIcon, isNorthUp, overlaysByLayer } = props;
  const coordinate = { latitude: userLocation.lat, longitude: userLocation.lon };
  // Android never receives `flat`, so a rotation is relative to the screen and not to north.
  const headingDeg = isNorthUp ? userLocation.headingDeg : null;
  const zIndex = overlaysByLayer.length + 1;
  const isTrackingIcon = useIsTrackingIcons();
  return (
    <>
      <Circle
        center={coordinate}
        radius={userLocation.accuracyM}
        fillColor={COLORS['location-accuracy']}
        strokeColor={COLORS['primary-dark']}
        zIndex={zIndex}
      />
      <Marker
        coordinate={coordinate}
        anchor={CENTER_ANCHOR}
        rotation={headingDeg ?? 0}
        tappable={false}
        tracksViewChanges={isTrackingIcon}
        zIndex={zIndex}
      >
        <UserIcon hasHeading={headingDeg !== null} />
      </Marker>
    </>
  );
}

function PlaceGroup(props: ContentProps): ReactElement {
  const { place, PlaceIcon, overlaysByLayer, userLocation } = props;
  const isTrackingIcon = useIsTrackingIcons();
  const userKey = userLocation?.headingDeg === null ? 'withoutHeading' : 'withHeading';
  return (
    <>
      {place && (
        <Marker
          coordinate={{ latitude: place.lat, longitude: place.lon }}
          anchor={CENTER_ANCHOR}
          tappable={false}
          tracksViewChanges={isTrackingIcon}
          zIndex={overlaysByLayer.length}
        >
          <PlaceIcon />
        </Marker>
      )}
      {userLocation && <UserGroup key={userKey} {...props} userLocation={userLocation} />}
    </>
  );
}

function HighlightGroup(props: ContentProps): ReactElement {
  const { highlights, overlaysByLayer, place, metersPerPx, SymbolIcon } = props;
  const sharedProps = { metersPerPx, SymbolIcon, isTrackingIcon: useIsTrackingIcons() };
  return (
    <>
      <GoogleOverlays
        overlays={highlights}
        opacity={1}
        zIndex={overlaysByLayer.length}
        {...sharedProps}
      />
      <PlaceGroup key={useIdentityKey(place)} {...props} />
    </>
  );
}

function LayerGroup(props: ContentProps): ReactElement {
  const { overlaysByLayer, layerOpacities, highlights, metersPerPx, SymbolIcon } = props;
  const sharedProps = { metersPerPx, SymbolIcon, isTrackingIcon: useIsTrackingIcons() };
  return (
    <>
      {overlaysByLayer.map((overlays, index) => (
        <GoogleOverlays
          key={index}
          overlays={overlays}
          opacity={layerOpacities[index]}
          zIndex={index}
          {...sharedProps}
        />
      ))}
      <HighlightGroup key={useIdentityKey(highlights)} {...props} />
    </>
  );
}

/**
 * The map's children, which may only ever be added at the end. On Android, react-native-maps 1.27
 * records a child inserted in the middle over its neighbour (`MapView.safeAddFeature`), and later
 * removes the wrong overlay. So each group contains the groups above it and remounts with them,
 * and `zIndex`, by which Fabric sorts children, never decreases along the list.
 */
export function GoogleMapContent(props: ContentProps): ReactElement {
  return <LayerGroup key={useIdentityKey(props.overlaysByLayer)} {...props} />;
}
