import { createContext, use, useEffect, useState } from 'react';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

export interface DistressPlacement {
  edge: 'top' | 'bottom';
  offset: number;
  /** A sheet, a dialog or the camera is open; it overrides the screen beneath it. */
  isOverlay?: boolean;
}

const PlacementsContext = createContext<DistressPlacement[]>([]);
const SetPlacementsContext = createContext<Dispatch<SetStateAction<DistressPlacement[]>>>(() => {});

/** One distress button floats above everything; the topmost view says where it hides nothing. */
export function DistressPlacementProvider({ children }: { children: ReactNode }) {
  const [placements, setPlacements] = useState<DistressPlacement[]>([]);
  return (
    <SetPlacementsContext value={setPlacements}>
      <PlacementsContext value={placements}>{children}</PlacementsContext>
    </SetPlacementsContext>
  );
}

export function useDistressPlacement({
  isActive,
  edge,
  offset,
  isOverlay,
}: DistressPlacement & { isActive: boolean }): void {
  const setPlacements = use(SetPlacementsContext);
  useEffect(() => {
    if (!isActive) return;
    const placement = { edge, offset, isOverlay };
    setPlacements((others) => [placement, ...others]);
    return () => setPlacements((all) => all.filter((other) => other !== placement));
  }, [edge, isActive, isOverlay, offset, setPlacements]);
}

/** Moves the button to the top corner, which every overlay leaves free. */
export function useOverlayPlacement(isOpen: boolean): void {
  const offset = useSafeAreaInsets().top + spacing.sm;
  useDistressPlacement({ isActive: isOpen, edge: 'top', offset, isOverlay: true });
}

export function useCurrentPlacement(): DistressPlacement {
  const placements = use(PlacementsContext);
  const offset = useSafeAreaInsets().bottom + spacing.gutter;
  return (
    placements.find(({ isOverlay }) => isOverlay) ?? placements[0] ?? { edge: 'bottom', offset }
  );
}
