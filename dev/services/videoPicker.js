import {deleteBlob, writeBlob} from './blobStorage';

function chooseFiles() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'video/*',
    multiple: true,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function copyPickedFile(file) {
  const uri = `picked/${crypto.randomUUID()}`;
  await writeBlob(uri, file);
  return {uri, name: file.name, sizeBytes: file.size, durationMs: null};
}

async function pickVideos() {
  return Promise.all((await chooseFiles()).map(copyPickedFile));
}

export const videoPicker = {
  pickFromPhotos: pickVideos,
  pickFromFiles: pickVideos,
  removeCopies: videos => Promise.all(videos.map(({uri}) => deleteBlob(uri))),
};
