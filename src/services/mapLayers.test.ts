import {
  buildLineData,
  buildMarkerData,
  getMarkerImageName,
  parseRenderedMarker,
} from './mapLayers';

const createMarker = (overrides) => ({ id: 'a', kind: 'route', lat: 32, lng: 35, ...overrides });
const listIds = (collection) => collection.features.map((feature) => feature.properties.markerId);

const FIRST_SEGMENT = [
  [35, 32],
  [35, 32.001],
];
const SECOND_SEGMENT = [
  [35, 32.01],
  [35, 32.011],
];

describe('buildLineData', () => {
  it('R1: draws no line across the gap between segments', () => {
    const data = buildLineData([
      { id: 'a', kind: 'track', segments: [FIRST_SEGMENT, SECOND_SEGMENT] },
    ]);

    expect(data.features.map((feature) => feature.geometry.coordinates)).toEqual([
      FIRST_SEGMENT,
      SECOND_SEGMENT,
    ]);
  });

  it('omits a segment of one position', () => {
    expect(buildLineData([{ id: 'a', kind: 'track', segments: [[[35, 32]]] }]).features).toEqual(
      [],
    );
  });
});

describe('buildMarkerData', () => {
  it('keeps endpoints and the selected marker out of the clustered source', () => {
    const markers = [
      createMarker({ id: 'start', kind: 'start' }),
      createMarker({ id: 'a' }),
      createMarker({ id: 'b' }),
    ];

    const data = buildMarkerData(markers, 'b');

    expect([data.endpoints, data.markers, data.selection].map(listIds)).toEqual([
      ['start'],
      ['a'],
      ['b'],
    ]);
  });
});

describe('parseRenderedMarker', () => {
  it.each([
    [undefined, 'a'],
    [12, null],
  ])('gives a marker of count %s the id %s', (count, expectedId) => {
    const [feature] = buildMarkerData([createMarker({ count })]).markers.features;

    expect(parseRenderedMarker(feature).markerId).toBe(expectedId);
  });
});

describe('marker images', () => {
  it.each([
    [1, 'marker-route'],
    [9, 'count-9'],
    [49, 'count-20'],
    [50_000, 'count-1000'],
  ])('shows count %i as %s', (count, expectedName) => {
    expect(getMarkerImageName(createMarker({ count }))).toBe(expectedName);
  });
});
