import { useEffect } from 'react';

import { DEFAULT_POSITION } from '../../fakes/createRideFixes';
import type { FakeLocationService } from '../../fakes/FakeLocationService';

const FIX_INTERVAL_MS = 1000;
/** About 8 m, which makes a canter. */
const STEP_DEGREES = 0.00007;

/** While `isRiding`, moves the phone along a winding line in real time. */
export function useSimulatedRide(location: FakeLocationService, isRiding: boolean): void {
  useEffect(() => {
    if (!isRiding) return;
    const timer = setInterval(() => {
      const { lat, lng } = location.lastKnownFix ?? DEFAULT_POSITION;
      const heading = 0.6 + 1.2 * Math.sin(Date.now() / 9000);
      void location.emitFix({
        lat: lat + STEP_DEGREES * Math.cos(heading),
        lng: lng + STEP_DEGREES * Math.sin(heading),
        altitudeM: 200 + 20 * Math.sin(Date.now() / 30_000),
      });
    }, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [location, isRiding]);
}
