import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../dev/testing/renderScreen';
import PhotoGallery from './PhotoGallery';

const Gallery = () => <PhotoGallery urls={['/media/a.jpg', '/media/b.jpg', '/media/c.mp4']} />;

it('opens the viewer at the pressed photo', async () => {
  await renderScreen(Gallery);

  fireEvent.press(screen.getByLabelText('Photo 2 of 3'));

  expect(screen.getByText(/2 \/ 3/)).toBeOnTheScreen();
});

it('plays the pressed video', async () => {
  await renderScreen(Gallery);

  fireEvent.press(screen.getByLabelText('Video 3 of 3'));

  expect(screen.getByTestId('video')).toHaveTextContent('https://api.test/media/c.mp4');
});

it('unmounts the video player when its page is left', async () => {
  await renderScreen(Gallery);
  fireEvent.press(screen.getByLabelText('Video 3 of 3'));

  fireEvent.press(screen.getByLabelText('Previous'));

  expect(screen.queryByTestId('video')).toBeNull();
});
