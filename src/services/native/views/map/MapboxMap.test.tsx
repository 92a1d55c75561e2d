import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { buildMarkerData } from '../../../mapLayers';
import MapboxMap from './MapboxMap';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createComponent = (type, handle) =>
    function MockComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => handle);
      return createElement(type, props);
    };
  const hostTypes = [
    'Images',
    'ShapeSource',
    'VectorSource',
    'CircleLayer',
    'FillLayer',
    'LineLayer',
    'SymbolLayer',
  ];
  return {
    ...Object.fromEntries(hostTypes.map((type) => [type, type])),
    MapView: createComponent('MapView', { getZoom: async () => 8 }),
    Camera: createComponent('Camera', { setCamera: (stop) => mockSetCamera(stop) }),
    setAccessToken: async () => null,
    setTelemetryEnabled: jest.fn(),
  };
});
jest.mock('react-i18next', () => ({ useTranslation: () => ({ i18n: { language: 'he' } }) }));
jest.mock('./markerImages', () => ({ MARKER_IMAGES: {} }));

const MARKER = { id: 'a', kind: 'route', lat: 32, lng: 35 };

async function renderMap(props = {}) {
  const camera = { center: MARKER, zoom: 8 };
  render(<MapboxMap accessToken="pk.1" accessibilityLabel="Map" camera={camera} {...props} />);
  await act(async () => {});
}

const getProps = (id) => screen.UNSAFE_getByProps({ id }).props;

function pressMarker(marker) {
  return act(() => getProps('dahara-markers').onPress(buildMarkerData([marker]).markers));
}

function moveCamera(isGestureActive) {
  const properties = { center: [35, 32], bounds: { ne: [36, 33], sw: [34, 31] }, zoom: 8 };
  fireEvent(screen.UNSAFE_getByType('MapView'), 'cameraChanged', {
    properties,
    gestures: { isGestureActive },
  });
}

beforeEach(() => jest.useFakeTimers());

it('loads a style that needs no connection', async () => {
  await renderMap();

  expect(JSON.parse(screen.UNSAFE_getByType('MapView').props.styleJSON).sources).toEqual({});
});

it('passes the shared layers in the format of @rnmapbox/maps', async () => {
  await renderMap();

  expect(getProps('dahara-track').style).toEqual({
    lineCap: 'round',
    lineJoin: 'round',
    lineColor: '#FFB800',
    lineWidth: 4.5,
  });
});

it('labels places with their local names in Hebrew', async () => {
  await renderMap();

  expect(getProps('place-label').style.textField).toEqual(['get', 'name']);
});

it('reports a tapped marker', async () => {
  const onMarkerPress = jest.fn();
  await renderMap({ onMarkerPress });

  await pressMarker(MARKER);

  expect(onMarkerPress).toHaveBeenCalledWith('a');
});

it('zooms in on a tapped cluster', async () => {
  await renderMap();

  await pressMarker({ ...MARKER, count: 12 });

  expect(mockSetCamera.mock.lastCall[0]).toMatchObject({
    centerCoordinate: [35, 32],
    zoomLevel: 10,
  });
});

it('reports the viewport once the camera settles', async () => {
  const onViewportChange = jest.fn();
  await renderMap({ onViewportChange });

  moveCamera(false);
  moveCamera(false);
  act(() => jest.advanceTimersByTime(150));

  expect(onViewportChange.mock.calls).toEqual([
    [
      {
        center: { lat: 32, lng: 35 },
        bounds: { west: 34, south: 31, east: 36, north: 33 },
        zoom: 8,
        isUserGesture: false,
      },
    ],
  ]);
});

it('attributes the start of a gesture and the end of its glide to the user', async () => {
  const onViewportChange = jest.fn();
  await renderMap({ onViewportChange });

  moveCamera(true);
  moveCamera(false);
  act(() => jest.advanceTimersByTime(150));

  expect(onViewportChange.mock.calls.map(([viewport]) => viewport.isUserGesture)).toEqual([
    true,
    true,
  ]);
});
