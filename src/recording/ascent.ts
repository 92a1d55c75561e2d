import type { Position } from '../services/map';

/** GPS altitude oscillates by a few metres at rest. The server uses the same threshold. */
const NOISE_THRESHOLD_M = 5;

function sumClimbsM(altitudesM: number[]): number {
  let totalM = 0;
  let extremumM = altitudesM[0] ?? 0;
  let isClimbing = false;
  for (const altitudeM of altitudesM) {
    const changeM = altitudeM - extremumM;
    if (Math.abs(changeM) >= NOISE_THRESHOLD_M) isClimbing = changeM > 0;
    if (isClimbing !== changeM > 0) continue;
    totalM += Math.max(changeM, 0);
    extremumM = altitudeM;
  }
  return totalM;
}

/** The climb of a ride that the server has not measured yet; null without altitudes. */
export function computeAscentM(segments: Position[][]): number | null {
  const altitudesM = segments.map((segment) => segment.flatMap((position) => position[2] ?? []));
  if (altitudesM.flat().length < 2) return null;
  return Math.round(altitudesM.reduce((totalM, segment) => totalM + sumClimbsM(segment), 0));
}
