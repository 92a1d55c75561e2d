import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDevice } from '../../../hooks/useRuntime';
import { FixFilter } from '../../../recording/FixFilter';
import type { RecorderState } from '../../../recording/Recorder';
import { useRecorder } from '../useRecorder';

type LivePosition = Pick<RecorderState, 'reception' | 'lastTrustedFix'>;

/** The recorder's position during a ride. Until it has one, a foreground watch supplies it. */
export function useLivePosition(): LivePosition {
  const { location } = useDevice();
  const recorded = useRecorder((state) => state);
  const [watched, setWatched] = useState<LivePosition>({ reception: null, lastTrustedFix: null });
  const status = recorded.ride?.status;
  const isRecorded = (status === 'recording' || status === 'paused') && recorded.reception !== null;
  const isWatching = useIsFocused() && !isRecorded;

  useEffect(() => {
    if (!isWatching) return;
    const filter = new FixFilter();
    return location.watchPosition((fix) => {
      const verdict = filter.classifyFix(fix);
      const reception = { verdict, accuracyM: fix.accuracyM, receivedAtMs: Date.now() };
      setWatched({ reception, lastTrustedFix: filter.lastTrustedFix });
    });
  }, [isWatching, location]);

  const [preferred, other] = isRecorded ? [recorded, watched] : [watched, recorded];
  return {
    reception: preferred.reception,
    lastTrustedFix: preferred.lastTrustedFix ?? (status ? other.lastTrustedFix : null),
  };
}
