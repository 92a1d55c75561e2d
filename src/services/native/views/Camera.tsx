import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import {
  Camera as VisionCamera,
  CommonResolutions,
  usePhotoOutput,
  useVideoOutput,
  type CameraVideoOutput,
} from 'react-native-vision-camera';

import type { CameraProps } from '../../views';
import { convertPathToUri } from '../fileUris';
import { inspectMedia } from '../mediaMetadata';

/** The encoder finishes its last frames after the limit, and the server refuses a longer video. */
const DURATION_MARGIN_S = 0.5;

/** Resolves to the file's path. Aborting `stopSignal` ends the recording and keeps the file. */
async function recordToFile(output: CameraVideoOutput, limitS: number, stopSignal: AbortSignal) {
  const recorder = await output.createRecorder({ maxDuration: limitS - DURATION_MARGIN_S });
  return new Promise<string>((resolve, reject) => {
    function stopRecording() {
      if (recorder.isRecording) recorder.stopRecording().catch(reject);
    }
    recorder.startRecording(resolve, reject).then(() => {
      if (stopSignal.aborted) stopRecording();
      else stopSignal.addEventListener('abort', stopRecording);
    }, reject);
  });
}

export default function Camera(props: CameraProps) {
  const { ref, mode, facing, recordsAudio, isActive, onError, style } = props;
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    enableAudio: recordsAudio,
    fileType: 'mp4',
  });
  const outputs = useMemo(
    () => [mode === 'photo' ? photoOutput : videoOutput],
    [mode, photoOutput, videoOutput],
  );

  const stopControllerRef = useRef<AbortController>(null);
  // Leaving the screen or the app ends a recording.
  useEffect(() => () => stopControllerRef.current?.abort(), [isActive]);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return inspectMedia(convertPathToUri(filePath), 'photo');
      },
      async recordVideo(maxDurationS) {
        stopControllerRef.current = new AbortController();
        const path = await recordToFile(
          videoOutput,
          maxDurationS,
          stopControllerRef.current.signal,
        );
        return inspectMedia(convertPathToUri(path), 'video');
      },
      stopVideo: () => stopControllerRef.current?.abort(),
    }),
    [photoOutput, videoOutput],
  );

  return (
    <VisionCamera
      device={facing}
      outputs={outputs}
      isActive={isActive}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onError={onError}
      style={style}
    />
  );
}
