import {useEffect, useRef} from 'react';

import {useServices} from '../../services/ServicesContext';

function compareNames(first, second) {
  return first.name.localeCompare(second.name, undefined, {numeric: true});
}

/**
 * Returns a function that opens the picker of a source and resolves with its videos. The picker's
 * copies, of gigabytes each, last until the next pick or the unmount unless they are moved.
 */
export function useVideoPicker() {
  const {videoPicker} = useServices();
  const pickedVideos = useRef([]);
  useEffect(
    () => () => {
      videoPicker.removeCopies(pickedVideos.current);
    },
    [videoPicker],
  );

  return async function openPicker(source) {
    await videoPicker.removeCopies(pickedVideos.current);
    // Only the photo picker keeps the order of selection.
    pickedVideos.current =
      source === 'photos'
        ? await videoPicker.pickFromPhotos()
        : (await videoPicker.pickFromFiles()).sort(compareNames);
    return pickedVideos.current;
  };
}
