import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing/renderScreen';
import AboutScreen from './AboutScreen';

it('links the OpenStreetMap credit to its licence', async () => {
  const { device } = await renderScreen(AboutScreen);

  fireEvent.press(screen.getByText('© OpenStreetMap contributors (ODbL)'));

  expect(device.links.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});
