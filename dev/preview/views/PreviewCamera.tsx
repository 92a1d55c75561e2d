import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { CameraProps } from '../../../src/services/views';
import { describeVideo, encodePhoto } from '../services/browserMedia';

const WIDTH = 720;
const HEIGHT = 1280;
const FRAME_INTERVAL_MS = 100;
const VIDEO_TYPE = 'video/mp4;codecs=avc1';
const RIDGE_COLORS = ['#A9C9B0', '#6FA47F', '#3F7A57', '#1F4D38'];

function drawScene(canvas: HTMLCanvasElement) {
  const context = canvas.getContext('2d');
  if (!context) return;
  context.fillStyle = '#BFE3F5';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  RIDGE_COLORS.forEach((color, index) => {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse((index % 2) * WIDTH, HEIGHT, WIDTH * 1.2, 760 - index * 150, 0, 0, 2 * Math.PI);
    context.fill();
  });
}

/** Photographs and films a drawn scene, so that uploads carry real JPEG and MP4 content. */
export default function PreviewCamera({ ref, style }: CameraProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);

  useEffect(() => drawScene(canvasRef.current!), []);

  useImperativeHandle(ref, () => ({
    takePhoto: () => encodePhoto(canvasRef.current!, HEIGHT),
    recordVideo: (maxDurationS) =>
      new Promise((resolve) => {
        const canvas = canvasRef.current!;
        const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: VIDEO_TYPE });
        // The stream gets a frame only when the canvas is drawn.
        const frameTimer = setInterval(() => drawScene(canvas), FRAME_INTERVAL_MS);
        const limitTimer = setTimeout(() => recorder.stop(), maxDurationS * 1000);
        recorder.ondataavailable = ({ data }) => {
          clearInterval(frameTimer);
          clearTimeout(limitTimer);
          resolve(describeVideo(data));
        };
        recorder.start();
        recorderRef.current = recorder;
      }),
    stopVideo: () => recorderRef.current?.stop(),
  }));

  return (
    <View testID="camera" style={style}>
      <canvas
        ref={canvasRef}
        width={WIDTH}
        height={HEIGHT}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}
