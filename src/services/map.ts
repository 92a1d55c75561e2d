import type { StyleProp, ViewStyle } from 'react-native';

export interface LatLng {
  lat: number;
  lng: number;
}

/** GeoJSON order: longitude, latitude and, optionally, altitude in metres. */
export type Position = number[];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapLine {
  id: string;
  segments: Position[][];
  /** `track` is solid amber; `guide` is dashed slate, for a route ahead or a trimmed end. */
  kind: 'track' | 'guide';
}

export interface MapMarker extends LatLng {
  id: string;
  kind: 'start' | 'end' | 'route' | 'hazard' | 'business' | 'event';
  /** More than 1 for a group that the server aggregated; a tap on it zooms in. */
  count?: number;
}

export type MapCamera = { bounds: Bounds } | { center: LatLng; zoom: number };

export interface MapViewport {
  center: LatLng;
  bounds: Bounds;
  zoom: number;
  isUserGesture: boolean;
}

export interface MapProps {
  /** The map moves whenever the values change. */
  camera: MapCamera;
  /** Points covered by other views, which `camera` keeps clear of. */
  insets?: { top: number; bottom: number };
  lines?: MapLine[];
  /** The newest points of a growing track. Changing them does not send `lines` to the map again. */
  trackTail?: Position[];
  markers?: MapMarker[];
  clustersMarkers?: boolean;
  selectedMarkerId?: string;
  userPosition?: LatLng | null;
  isInteractive?: boolean;
  accessibilityLabel: string;
  onMarkerPress?: (markerId: string) => void;
  onViewportChange?: (viewport: MapViewport) => void;
  style?: StyleProp<ViewStyle>;
}

export interface OfflineMapService {
  /** Resolves to the size in bytes; to 0 when the build has no map token. */
  downloadRegion(id: string, bounds: Bounds, onProgress: (ratio: number) => void): Promise<number>;
  deleteRegion(id: string): Promise<void>;
}
