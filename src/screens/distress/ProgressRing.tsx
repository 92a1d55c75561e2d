import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const FRAME_INTERVAL_MS = 33;

interface ProgressRingProps {
  size: number;
  thickness: number;
  color: string;
  trackColor: string;
  /** The ring runs from the moment it mounts. */
  durationMs: number;
  /** Starts full and ends empty. */
  isDraining?: boolean;
}

/** It follows the clock, so it stays accurate when frames are dropped or motion is reduced. */
export default function ProgressRing({
  size,
  thickness,
  color,
  trackColor,
  durationMs,
  isDraining,
}: ProgressRingProps) {
  const [elapsedRatio, setElapsedRatio] = useState(0);
  useEffect(() => {
    const startedAtMs = Date.now();
    const timer = setInterval(
      () => setElapsedRatio(Math.min((Date.now() - startedAtMs) / durationMs, 1)),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [durationMs]);

  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - thickness / 2, strokeWidth: thickness };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <Svg width={size} height={size} fill="none" style={styles.ring}>
      <Circle {...circle} stroke={trackColor} />
      <Circle
        {...circle}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={circumference}
        strokeDashoffset={circumference * (isDraining ? elapsedRatio : 1 - elapsedRatio)}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none' },
});
