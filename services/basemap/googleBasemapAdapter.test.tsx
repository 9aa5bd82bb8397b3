import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';

import type { MapOverlay } from '@/domain/viewport/mapOverlay';
import { buildSymbol } from '@/test/builders/layerBuilders';

import type { BasemapHandle, BasemapProps } from './basemapService';
import { GoogleBasemap } from './GoogleBasemap';
import { createGoogleBasemap } from './googleBasemapAdapter';

const mockMapHandle = { getCamera: jest.fn(), setCamera: jest.fn() };

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createMock = (testID: string) =>
    function MapComponent({ ref, ...props }: { ref?: unknown }) {
      useImperativeHandle(ref, () => mockMapHandle);
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createMock('map'),
    Circle: createMock('circle'),
    Marker: createMock('marker'),
    Polygon: createMock('polygon'),
    Polyline: createMock('polyline'),
    PROVIDER_GOOGLE: 'google',
  };
});

/** At 60° north, zoom level 17 has 156543.034 × cos 60° / 2¹⁷ metres per pixel. */
const VIEWPORT = { center: { lat: 60, lon: 10 }, metersPerPx: 0.597164 };
const USER_LOCATION = { lat: 60, lon: 10, accuracyM: 4, headingDeg: 90 };
// prettier-ignore
const [PATH, BOUNDARY, HOLE] = [
  [[10, 60], [11, 61]],
  [[0, 0], [9, 0], [0, 9], [0, 0]],
  [[1, 2], [3, 2], [1, 4], [1, 2]],
];
const LINE: MapOverlay = { kind: 'line', symbol: buildSymbol(), path: PATH };
const MARKER: MapOverlay = { kind: 'marker', symbol: buildSymbol(), position: [10, 60] };
const FILL: MapOverlay = { kind: 'fill', symbol: buildSymbol(), rings: [BOUNDARY, HOLE] };

function renderBasemap(overrides: Partial<BasemapProps> = {}): BasemapProps {
  const props: BasemapProps = {
    initialViewport: VIEWPORT,
    mapType: 'standard',
    isPitched: false,
    logoInsetPx: 0,
    overlaysByLayer: [[]],
    layerOpacities: [1],
    highlights: [],
    userLocation: null,
    place: null,
    PlaceIcon: () => null,
    SymbolIcon: () => null,
    UserIcon: () => null,
    onLoad: jest.fn(),
    onViewportSettle: jest.fn(),
    onTap: jest.fn(),
    ...overrides,
  };
  render(<GoogleBasemap {...props} />);
  return props;
}

function getProps(testId: string) {
  return screen.getByTestId(testId).props;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

describe('Maps key', () => {
  it('offers no basemap when the build has no key', () => {
    expect(createGoogleBasemap().Basemap).toBeNull();
  });

  it('offers the basemap only on the platform that has a key', () => {
    Constants.expoConfig!.extra = { hasGoogleMapsKey: { ios: true, android: false } };

    expect(createGoogleBasemap().Basemap !== null).toBe(Platform.OS === 'ios');
  });
});

describe('camera', () => {
  it('opens a north-up Google map at the zoom level of the viewport', () => {
    renderBasemap({ mapType: 'satellite' });

    expect(getProps('map')).toMatchObject({
      provider: 'google',
      mapType: 'satellite',
      rotateEnabled: false,
      pitchEnabled: false,
      initialCamera: {
        center: { latitude: 60, longitude: 10 },
        zoom: expect.closeTo(17, 4),
        pitch: 0,
      },
    });
  });

  it('tilts the perspective map', () => {
    renderBasemap({ isPitched: true });

    expect(getProps('map')).toMatchObject({ pitchEnabled: true, initialCamera: { pitch: 60 } });
  });

  it('applies a move that was requested before the map was ready', () => {
    const ref = createRef<BasemapHandle>();
    renderBasemap({ ref });

    ref.current?.setViewport({ ...VIEWPORT, center: { lat: 60, lon: 12 } });
    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mockMapHandle.setCamera.mock.calls).toMatchObject([[{ center: { longitude: 12 } }]]);
  });

  it('pads both ends equally, and only once the map is ready', () => {
    renderBasemap({ logoInsetPx: 68 });
    expect(getProps('map').mapPadding).toBeUndefined();

    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(getProps('map').mapPadding).toMatchObject({ top: 68, bottom: 68 });
  });

  it('reports the camera when the map comes to rest', async () => {
    const { onViewportSettle } = renderBasemap();
    mockMapHandle.getCamera.mockResolvedValue({ center: { latitude: 0, longitude: 5 }, zoom: 10 });

    fireEvent(screen.getByTestId('map'), 'mapReady');
    await act(async () => getProps('map').onRegionChangeComplete());

    expect(onViewportSettle).toHaveBeenCalledWith({
      center: { lat: 0, lon: 5 },
      metersPerPx: expect.closeTo(152.874, 3),
    });
  });

  it('drops a camera reading that a newer move has superseded', async () => {
    const ref = createRef<BasemapHandle>();
    const { onViewportSettle } = renderBasemap({ ref });
    mockMapHandle.getCamera.mockResolvedValue({ center: { latitude: 0, longitude: 5 }, zoom: 10 });

    fireEvent(screen.getByTestId('map'), 'mapReady');
    await act(async () => {
      getProps('map').onRegionChangeComplete();
      ref.current?.setViewport({ ...VIEWPORT });
    });

    expect(onViewportSettle).not.toHaveBeenCalled();
  });
});

describe('overlays', () => {
  it("draws a line in its symbol's colour and width at the layer's opacity", () => {
    renderBasemap({ overlaysByLayer: [[LINE]], layerOpacities: [0.3] });

    expect(getProps('polyline')).toMatchObject({
      coordinates: [
        { latitude: 60, longitude: 10 },
        { latitude: 61, longitude: 11 },
      ],
      strokeColor: 'rgba(30, 136, 255, 0.3)',
      strokeWidth: 3,
    });
  });

  it("gives dash lengths in the platform's unit", () => {
    const symbol = buildSymbol({ dashStyle: 'dash', sizePx: 3 });
    renderBasemap({ overlaysByLayer: [[{ ...LINE, symbol }]] });

    const dashLength = Platform.select({ ios: 9 * 0.597164, default: 9 * PixelRatio.get() });
    expect(getProps('polyline').lineDashPattern[0]).toBeCloseTo(dashLength);
    expect(getProps('polyline').lineCap).toBe('butt');
  });

  it("keeps a polygon's holes", () => {
    renderBasemap({ overlaysByLayer: [[FILL]] });

    expect(getProps('polygon').holes).toHaveLength(1);
    expect(getProps('polygon').holes[0][0]).toEqual({ latitude: 2, longitude: 1 });
  });

  it('centres a marker on its position', () => {
    renderBasemap({ overlaysByLayer: [[MARKER]] });

    expect(getProps('marker').anchor).toEqual({ x: 0.5, y: 0.5 });
  });

  it("stops tracking a marker's view once it has had time to draw", () => {
    renderBasemap({ overlaysByLayer: [[MARKER]] });
    expect(getProps('marker').tracksViewChanges).toBe(true);

    act(() => jest.advanceTimersByTime(1000));

    expect(getProps('marker').tracksViewChanges).toBe(false);
  });

  it('marks the chosen place', () => {
    renderBasemap({ place: { lat: 61, lon: 11 } });

    expect(getProps('marker').coordinate).toEqual({ latitude: 61, longitude: 11 });
  });

  it('shows the user with an accuracy circle and a heading', () => {
    renderBasemap({ userLocation: USER_LOCATION });

    expect(getProps('circle')).toMatchObject({ center: { latitude: 60 }, radius: 4 });
    expect(getProps('marker').rotation).toBe(90);
  });

  it('never inserts a child in front of a mounted one', () => {
    const props = renderBasemap({ overlaysByLayer: [[FILL]], userLocation: USER_LOCATION });
    const [polygon, circle] = [screen.getByTestId('polygon'), screen.getByTestId('circle')];

    screen.rerender(<GoogleBasemap {...props} highlights={[LINE]} />);

    expect(screen.getByTestId('polygon') === polygon).toBe(true);
    expect(screen.getByTestId('circle') === circle).toBe(false);
  });
});

describe('taps', () => {
  it('lets taps pass through every overlay', () => {
    renderBasemap({ overlaysByLayer: [[FILL, LINE, MARKER]] });

    const tappableProps = ['polygon', 'polyline', 'marker'].map((id) => getProps(id).tappable);
    expect(tappableProps).toEqual([false, false, false]);
  });

  it.each(['press', 'markerPress'])('reports the position of a %s event', (eventName) => {
    const { onTap } = renderBasemap();

    const nativeEvent = { coordinate: { latitude: 60.5, longitude: 10.5 } };
    fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });

    expect(onTap).toHaveBeenCalledWith({ lat: 60.5, lon: 10.5 });
  });
});
