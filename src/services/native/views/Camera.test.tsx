import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import Camera from './Camera';

const mockVideoOutput = { createRecorder: jest.fn() };

jest.mock('react-native-vision-camera', () => ({
  Camera: 'VisionCamera',
  CommonResolutions: {},
  usePhotoOutput: () => null,
  useVideoOutput: () => mockVideoOutput,
}));
jest.mock('../mediaMetadata', () => ({ inspectMedia: async (uri, kind) => ({ uri, kind }) }));

function createRecorder() {
  let finishRecording;
  return {
    isRecording: true,
    startRecording: async (onFinished) => void (finishRecording = onFinished),
    stopRecording: async () => finishRecording('/cache/video.mp4'),
  };
}

function createCamera(props) {
  return <Camera mode="video" facing="back" recordsAudio isActive onError={jest.fn()} {...props} />;
}

function renderCamera() {
  const ref = createRef();
  render(createCamera({ ref }));
  return ref.current;
}

const deactivateCamera = () => screen.rerender(createCamera({ isActive: false }));

beforeEach(() => mockVideoOutput.createRecorder.mockResolvedValue(createRecorder()));

it('releases the camera when it is deactivated', () => {
  renderCamera();

  deactivateCamera();

  expect(screen.root.props.isActive).toBe(false);
});

it('keeps the video when the camera is deactivated during a recording', async () => {
  const recording = renderCamera().recordVideo(60);
  await new Promise(setImmediate);

  deactivateCamera();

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
