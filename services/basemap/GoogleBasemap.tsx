import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera, type LatLng } from 'react-native-maps';

import {
  convertFromZoomLevel,
  convertToZoomLevel,
  type Viewport,
} from '@/domain/viewport/viewport';

import type { BasemapProps } from './basemapService';
import { GoogleMapContent } from './GoogleMapContent';

const PITCH_DEG = 60;

/** Google's own icons would look like assets, and they take the taps meant for features. */
const MAP_STYLE = ['poi', 'transit'].map((featureType) => ({
  featureType,
  elementType: 'labels',
  stylers: [{ visibility: 'off' }],
}));

function convertToCamera(viewport: Viewport): Pick<Camera, 'center' | 'zoom'> {
  const { lat, lon } = viewport.center;
  return { center: { latitude: lat, longitude: lon }, zoom: convertToZoomLevel(viewport) };
}

export function GoogleBasemap({
  ref,
  initialViewport,
  mapType,
  isPitched,
  logoInsetPx,
  onLoad,
  onViewportSettle,
  onTap,
  ...contentProps
}: BasemapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const requestedViewportRef = useRef(initialViewport);
  const [metersPerPx, setMetersPerPx] = useState(initialViewport.metersPerPx);

  function setViewport(viewport: Viewport): void {
    requestedViewportRef.current = viewport;
    if (isReady) mapRef.current?.setCamera(convertToCamera(viewport));
  }
  useImperativeHandle(ref, () => ({ setViewport }));

  useEffect(() => {
    if (isReady) mapRef.current?.setCamera(convertToCamera(requestedViewportRef.current));
  }, [isReady]);

  /** The event's region is a bounding box, whose middle is not the target of a pitched camera. */
  async function reportViewport(): Promise<void> {
    if (!isReady) return;
    const requestedViewport = requestedViewportRef.current;
    // The call rejects when the map has unmounted meanwhile.
    const camera = await mapRef.current?.getCamera().catch(() => null);
    const isSuperseded = requestedViewport !== requestedViewportRef.current;
    if (camera?.zoom === undefined || isSuperseded) return;
    const center = { lat: camera.center.latitude, lon: camera.center.longitude };
    const viewport = convertFromZoomLevel(center, camera.zoom);
    setMetersPerPx(viewport.metersPerPx);
    onViewportSettle(viewport);
  }

  function reportTap({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onTap({ lat: nativeEvent.coordinate.latitude, lon: nativeEvent.coordinate.longitude });
  }

  // Equal padding keeps the camera's target in the middle of the view.
  const padding = { top: logoInsetPx, bottom: logoInsetPx, left: 0, right: 0 };

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={mapType}
      customMapStyle={MAP_STYLE}
      userInterfaceStyle="light"
      initialCamera={{
        ...convertToCamera(initialViewport),
        heading: 0,
        pitch: isPitched ? PITCH_DEG : 0,
      }}
      // Android crashes when the padding changes before the map is ready.
      mapPadding={isReady ? padding : undefined}
      pitchEnabled={isPitched}
      rotateEnabled={isPitched}
      showsCompass={isPitched}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad()}
      onRegionChangeComplete={() => void reportViewport()}
      onPress={reportTap}
      // Android has no untappable marker: it reports the marker's position in place of the finger's.
      onMarkerPress={reportTap}
    >
      <GoogleMapContent {...contentProps} metersPerPx={metersPerPx} isNorthUp={!isPitched} />
    </MapView>
  );
}
