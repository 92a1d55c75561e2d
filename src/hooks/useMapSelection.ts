import { useState } from 'react';

import { ISRAEL_BOUNDS } from '../config/map';
import type { MapViewport } from '../services/map';
import { snapBounds } from '../utils/mapClusters';

export type MapSelection = ReturnType<typeof useMapSelection>;

/** The area in view and the selected marker of a searchable map. A new `query` deselects. */
export function useMapSelection(query: object) {
  const [bounds, setBounds] = useState(ISRAEL_BOUNDS);
  const [selection, setSelection] = useState<{ itemId: string; queryKey: string }>();
  const queryKey = JSON.stringify(query);
  return {
    bounds,
    selectedId: selection?.queryKey === queryKey ? selection.itemId : undefined,
    selectItem: (itemId: string) => setSelection({ itemId, queryKey }),
    clearSelection: () => setSelection(undefined),
    handleViewportChange: (viewport: MapViewport) => setBounds(snapBounds(viewport.bounds)),
  };
}
