import { useSyncExternalStore } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import type { RecorderState } from '../../recording/Recorder';

/** Renders again only when the selected value changes, so `select` must not build an object. */
export function useRecorder<Value>(select: (state: RecorderState) => Value): Value {
  const { recorder } = useRuntime();
  return useSyncExternalStore(recorder.subscribe, () => select(recorder.getState()));
}
