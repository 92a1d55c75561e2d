import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Image, Video } from 'react-native-compressor';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import type { MediaService, PickedMedia } from '../media';
import { inspectMedia } from './mediaMetadata';
import { PERMISSION_STATES } from './permissions';

const MAX_PHOTO_EDGE_PX = 2048;
const PHOTO_QUALITY = 0.8;
const MAX_VIDEO_EDGE_PX = 1280;

function convertAsset({ uri, type, fileSize, duration }: Asset): PickedMedia {
  if (!uri) throw new Error(`The picker returned an asset of type ${type} without a uri`);
  const isVideo = type?.startsWith('video/');
  return {
    uri,
    kind: isVideo ? 'video' : 'photo',
    sizeBytes: fileSize ?? 0,
    durationS: isVideo ? (duration ?? 0) : null,
  };
}

function compressFile({ uri, kind }: PickedMedia): Promise<string> {
  if (kind === 'video') return Video.compress(uri, { maxSize: MAX_VIDEO_EDGE_PX });
  return Image.compress(uri, {
    compressionMethod: 'manual',
    maxWidth: MAX_PHOTO_EDGE_PX,
    maxHeight: MAX_PHOTO_EDGE_PX,
    quality: PHOTO_QUALITY,
    output: 'jpg',
  });
}

export const media: MediaService = {
  // Both systems' pickers run outside the app, and need no permission.
  async pickFromGallery({ maxCount, allowsVideo }) {
    const response = await launchImageLibrary({
      mediaType: allowsVideo ? 'mixed' : 'photo',
      selectionLimit: maxCount,
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(`The picker failed with ${response.errorCode}: ${response.errorMessage}`);
    }
    return (response.assets ?? []).map(convertAsset);
  },

  async pickDocument() {
    try {
      // No type filter: file providers disagree on the MIME type of GPX.
      const [{ uri, name, size }] = await pick({ mode: 'import' });
      return { uri, name: name ?? '', sizeBytes: size ?? 0 };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },

  compress: async (source) => inspectMedia(await compressFile(source), source.kind),

  async requestCameraPermission() {
    const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
    return PERMISSION_STATES[await request(permission)];
  },

  async requestMicrophonePermission() {
    const permission =
      Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;
    return PERMISSION_STATES[await request(permission)];
  },
};
