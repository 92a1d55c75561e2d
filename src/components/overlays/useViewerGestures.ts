import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const PAN_ACTIVATION_DISTANCE = 10;
/** How long a released swipe is assumed to continue, so that a short flick turns the page. */
const FLICK_DURATION_S = 0.15;
const PAGE_TURN_RATIO = 0.3;

interface ViewerGestureOptions {
  isZoomable: boolean;
  /** Receives 1 for a swipe to the right, and -1 for one to the left. */
  onSwipe: (direction: number) => void;
}

/** Pinch and double tap zoom. A drag moves a zoomed photo, and otherwise the row of pages. */
export function useViewerGestures({ isZoomable, onSwipe }: ViewerGestureOptions) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dragX = useSharedValue(0);

  const limitOffset = (offset: number, size: number, zoomScale: number) => {
    const maximum = (size * (zoomScale - 1)) / 2;
    return clamp(offset, -maximum, maximum);
  };
  const moveTo = (x: number, y: number) => {
    offsetX.set(limitOffset(x, width, scale.get()));
    offsetY.set(limitOffset(y, height, scale.get()));
  };
  const animateZoom = (targetScale: number, x = 0, y = 0) => {
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(limitOffset(x, width, targetScale)));
    offsetY.set(withTiming(limitOffset(y, height, targetScale)));
  };

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(isZoomable)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      const [x, y] = [focalX - width / 2, focalY - height / 2];
      scale.set(nextScale);
      // The point between the fingers stays where it is.
      moveTo(x + (offsetX.get() - x) * ratio, y + (offsetY.get() - y) * ratio);
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(isZoomable)
    .numberOfTaps(2)
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onStart(({ x, y }) => {
      const growth = DOUBLE_TAP_SCALE - 1;
      if (scale.get() > 1) animateZoom(1);
      else animateZoom(DOUBLE_TAP_SCALE, (width / 2 - x) * growth, (height / 2 - y) * growth);
    });

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (scale.get() > 1) moveTo(offsetX.get() + changeX, offsetY.get() + changeY);
      else if (numberOfPointers === 1) dragX.set(dragX.get() + changeX);
    })
    .onEnd(({ velocityX }) => {
      const distance = dragX.get() + velocityX * FLICK_DURATION_S;
      if (dragX.get() !== 0 && Math.abs(distance) > width * PAGE_TURN_RATIO) {
        onSwipe(Math.sign(distance));
      }
      dragX.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  return {
    gesture: Gesture.Simultaneous(pinch, doubleTap, pan),
    dragX,
    zoomStyle,
    resetZoom: () => animateZoom(1),
  };
}
