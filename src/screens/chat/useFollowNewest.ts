import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const FOLLOW_DISTANCE = 80;

/**
 * Keeps a list at its end until the user scrolls up. FlashList's own autoscroll stops following
 * when a row grows by much, as a proposal's card does once it has loaded.
 */
export function useFollowNewest<Item>() {
  const ref = useRef<FlashListRef<Item>>(null);
  const previousOffset = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);

  const followNewest = useCallback(() => {
    setIsFollowing(true);
    ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (distanceToEnd <= FOLLOW_DISTANCE) setIsFollowing(true);
    else if (contentOffset.y < previousOffset.current) setIsFollowing(false);
    previousOffset.current = contentOffset.y;
  };

  const handleResize = () => {
    if (isFollowing) followNewest();
  };

  return {
    isFollowing,
    followNewest,
    // The layout changes when the keyboard opens or the composer grows.
    listProps: {
      ref,
      onScroll: handleScroll,
      onContentSizeChange: handleResize,
      onLayout: handleResize,
    },
  };
}
