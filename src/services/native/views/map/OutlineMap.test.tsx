import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import OutlineMap from './OutlineMap';

jest.mock('./markerImages', () => ({
  MARKER_IMAGES: { 'marker-route': { uri: 'route.png' }, 'count-5': { uri: '5.png' } },
}));

const BOUNDS = { west: 34.99, south: 32, east: 35.01, north: 32.1 };

function renderMap(props) {
  render(<OutlineMap accessibilityLabel="Map" camera={{ bounds: BOUNDS }} {...props} />);
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
}

it('fits a track between the margins and the insets, with north at the top', () => {
  const segments = [
    [
      [35, 32],
      [35, 32.1],
    ],
  ];

  renderMap({ lines: [{ id: 'a', kind: 'track', segments }], insets: { top: 0, bottom: 100 } });

  expect(screen.getByTestId('map-track').props.d).toBe('M150.0 268.0L150.0 32.0');
});

it('reports the viewport of its camera', () => {
  const onViewportChange = jest.fn();

  renderMap({ camera: { center: { lat: 32, lng: 35 }, zoom: 12 }, onViewportChange });

  expect(onViewportChange.mock.lastCall[0]).toMatchObject({
    center: { lat: expect.closeTo(32, 6), lng: expect.closeTo(35, 6) },
    bounds: { west: expect.closeTo(34.97425, 4), east: expect.closeTo(35.02575, 4) },
    zoom: 12,
  });
});

it('reports a tapped marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: [{ id: 'a', kind: 'route', lat: 32.05, lng: 35 }], onMarkerPress });

  fireEvent.press(screen.getByTestId('map-marker-a'));

  expect(onMarkerPress).toHaveBeenCalledWith('a');
});

describe('moved by the user', () => {
  const camera = { center: { lat: 32, lng: 35 }, zoom: 12 };

  it('moves west when dragged to the right', () => {
    const onViewportChange = jest.fn();
    renderMap({ camera, onViewportChange });

    act(() => getByGestureTestId('map-pan').handlers.onChange({ changeX: 150, changeY: 0 }));

    expect(onViewportChange.mock.lastCall[0]).toMatchObject({
      center: { lat: expect.closeTo(32, 6), lng: expect.closeTo(34.97425, 4) },
      isUserGesture: true,
    });
  });

  it('zooms in one level when a pinch doubles its span', () => {
    const onViewportChange = jest.fn();
    renderMap({ camera, onViewportChange });

    act(() =>
      fireGestureHandler(getByGestureTestId('map-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
        { scale: 2 },
      ]),
    );

    expect(onViewportChange.mock.lastCall[0].zoom).toBe(13);
  });

  it('zooms in on a tapped cluster', () => {
    const onViewportChange = jest.fn();
    const markers = [{ id: 'a', kind: 'route', lat: 32.01, lng: 35, count: 5 }];
    renderMap({ camera, markers, onViewportChange });

    fireEvent.press(screen.getByTestId('map-marker-a'));

    expect(onViewportChange.mock.lastCall[0]).toMatchObject({
      center: { lat: expect.closeTo(32.01, 6) },
      zoom: 14,
    });
  });
});
