import { pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { media } from './media';

jest.mock('@dr.pogodin/react-native-fs', () => ({ stat: async () => ({ size: 900 }) }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Video: { compress: async () => 'file:///cache/small.mp4' },
  getVideoMetaData: async () => ({ duration: 12.4 }),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => ({}));

const PHOTO_ASSET = { uri: 'file:///a.jpg', type: 'image/jpeg', fileSize: 100 };
const VIDEO_ASSET = { uri: 'file:///b.mov', type: 'video/quicktime', fileSize: 5000, duration: 12 };

function pickFromGallery(response, maxCount = 5) {
  launchImageLibrary.mockResolvedValue(response);
  return media.pickFromGallery({ maxCount, allowsVideo: true });
}

it('tells photos from videos', async () => {
  expect(await pickFromGallery({ assets: [PHOTO_ASSET, VIDEO_ASSET] })).toEqual([
    { uri: 'file:///a.jpg', kind: 'photo', sizeBytes: 100, durationS: null },
    { uri: 'file:///b.mov', kind: 'video', sizeBytes: 5000, durationS: 12 },
  ]);
});

it('returns items beyond maxCount, so that the caller can explain the limit', async () => {
  expect(await pickFromGallery({ assets: [PHOTO_ASSET, VIDEO_ASSET] }, 1)).toHaveLength(2);
});

it('returns no items when the gallery is cancelled', async () => {
  expect(await pickFromGallery({ didCancel: true })).toEqual([]);
});

it('rejects when the gallery fails', async () => {
  await expect(pickFromGallery({ errorCode: 'others' })).rejects.toThrow('failed with others');
});

it('returns no document when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await media.pickDocument()).toBeNull();
});

it('reports the size and the duration of the compressed file', async () => {
  const source = { uri: 'file:///b.mov', kind: 'video', sizeBytes: 5000, durationS: 12 };

  expect(await media.compress(source)).toEqual({
    uri: 'file:///cache/small.mp4',
    kind: 'video',
    sizeBytes: 900,
    durationS: 12.4,
  });
});
