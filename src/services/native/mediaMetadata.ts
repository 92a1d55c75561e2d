import { stat } from '@dr.pogodin/react-native-fs';
import { getVideoMetaData } from 'react-native-compressor';

import type { PickedMedia } from '../media';
import { convertUriToPath } from './fileUris';

/** Reads the size and the duration of a local file. Rejects if a video has no duration. */
export async function inspectMedia(uri: string, kind: PickedMedia['kind']): Promise<PickedMedia> {
  const { size } = await stat(convertUriToPath(uri));
  const durationS = kind === 'video' ? (await getVideoMetaData(uri)).duration : null;
  return { uri, kind, sizeBytes: size, durationS };
}
