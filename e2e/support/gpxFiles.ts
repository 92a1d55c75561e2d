/** A track of 1,112 m due north, with a climb of 100 m. */
const TRACK_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
  <trk><name>שביל הרכס</name><trkseg>
    <trkpt lat="32.700" lon="35.020"><ele>300</ele></trkpt>
    <trkpt lat="32.705" lon="35.020"><ele>340</ele></trkpt>
    <trkpt lat="32.710" lon="35.020"><ele>400</ele></trkpt>
  </trkseg></trk>
</gpx>`;

export function createGpxFile(content = TRACK_GPX) {
  return { name: 'track.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(content) };
}
