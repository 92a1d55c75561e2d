import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';

import Camera from './Camera';

const mockVideoOutput = { createRecorder: jest.fn() };

jest.mock('react-native-vision-camera', () => ({
  Camera: 'VisionCamera',
  CommonResolutions: {},
  usePhotoOutput: () => null,
  useVideoOutput: () => mockVideoOutput,
}));
jest.mock('react-native-restart', () => ({}));
jest.mock('../mediaMetadata', () => ({ inspectMedia: async (uri, kind) => ({ uri, kind }) }));

function createRecorder() {
  let finishRecording;
  return {
    isRecording: true,
    startRecording: async (onFinished) => void (finishRecording = onFinished),
    stopRecording: async () => finishRecording('/cache/video.mp4'),
  };
}

function renderCamera() {
  const ref = createRef();
  render(<Camera ref={ref} mode="video" facing="back" recordsAudio isActive onError={jest.fn()} />);
  return ref.current;
}

const moveToBackground = () => act(() => AppState.addEventListener.mock.lastCall[1]('background'));

beforeEach(() => mockVideoOutput.createRecorder.mockResolvedValue(createRecorder()));

it('releases the camera in the background', () => {
  renderCamera();

  moveToBackground();

  expect(screen.root.props.isActive).toBe(false);
});

it('keeps the video when the app moves to the background during a recording', async () => {
  const recording = renderCamera().recordVideo(60);
  await new Promise(setImmediate);

  moveToBackground();

  expect(await recording).toEqual({ uri: 'file:///cache/video.mp4', kind: 'video' });
});

it('honours a stop that precedes the start of the recorder', async () => {
  const camera = renderCamera();

  const recording = camera.recordVideo(60);
  camera.stopVideo();

  expect((await recording).uri).toBe('file:///cache/video.mp4');
});

it('stops half a second before the duration limit', () => {
  void renderCamera().recordVideo(60);

  expect(mockVideoOutput.createRecorder).toHaveBeenLastCalledWith({ maxDuration: 59.5 });
});
