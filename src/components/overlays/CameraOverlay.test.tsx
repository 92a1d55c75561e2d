import { act, screen } from '@testing-library/react-native';

import { FakeCamera } from '../../../dev/fakes/fakeViews';
import { renderScreen } from '../../../dev/testing/renderScreen';
import CameraOverlay from './CameraOverlay';

it('deactivates the camera in the background', async () => {
  const { device } = await renderScreen(() => <CameraOverlay allowsVideo onClose={jest.fn()} />);

  act(() => device.system.setForeground(false));

  expect(screen.UNSAFE_getByType(FakeCamera).props.isActive).toBe(false);
});
