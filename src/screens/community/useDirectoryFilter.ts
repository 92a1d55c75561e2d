import { useState } from 'react';

import type { Region } from '../../api/generated/endpoints';
import { useSearchText } from '../../components/SearchField';

/** Chooses between one's own groups or friends and everyone's. Typing searches everyone's. */
export function useDirectoryFilter() {
  const { text, setText, query } = useSearchText();
  const [isDiscoverChosen, setIsDiscoverChosen] = useState(false);
  const [region, setRegion] = useState<Region>();
  const isDiscovering = isDiscoverChosen || query !== undefined;

  const resetFilter = (discovers: boolean) => {
    setText('');
    setRegion(undefined);
    setIsDiscoverChosen(discovers);
  };

  return {
    text,
    setText,
    query,
    region: isDiscovering ? region : undefined,
    setRegion,
    isDiscovering,
    showMine: () => resetFilter(false),
    showAll: () => resetFilter(true),
  };
}

export type DirectoryFilter = ReturnType<typeof useDirectoryFilter>;
