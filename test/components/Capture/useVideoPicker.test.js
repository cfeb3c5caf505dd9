import {renderHook} from '@testing-library/react-native';

import {useVideoPicker} from '../../../components/Capture/useVideoPicker';
import {ServicesContext} from '../../../services/ServicesContext';

const VIDEOS = [{uri: 'file:///copy', name: 'match.mov'}];

async function renderWithPickedVideos() {
  const services = {videoPicker: {pickFromPhotos: async () => VIDEOS, removeCopies: jest.fn()}};
  const wrapper = ({children}) => <ServicesContext value={services}>{children}</ServicesContext>;
  const {result, unmount} = await renderHook(useVideoPicker, {wrapper});
  await result.current('photos');
  return {openPicker: result.current, unmount, removeCopies: services.videoPicker.removeCopies};
}

test('picked copies stay until they are replaced', async () => {
  const {openPicker, removeCopies} = await renderWithPickedVideos();
  expect(removeCopies).not.toHaveBeenCalledWith(VIDEOS);

  await openPicker('photos');

  expect(removeCopies).toHaveBeenCalledWith(VIDEOS);
});

test('leaving the screen removes the picked copies', async () => {
  const {unmount, removeCopies} = await renderWithPickedVideos();

  await unmount();

  expect(removeCopies).toHaveBeenCalledWith(VIDEOS);
});
