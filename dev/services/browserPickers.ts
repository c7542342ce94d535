import { createId } from '../../model/createId';
import type { DocumentPicker } from '../../services/DocumentPicker';
import type { FilePath } from '../../services/FileStore';
import { getTempPath } from '../../services/media';
import type { PhotoPicker } from '../../services/PhotoPicker';
import { getSimulation } from '../simulation';
import { writeBlob } from './browserFileStore';

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function copyToCache(file: File, extension: string): Promise<FilePath> {
  const path = getTempPath(`${createId()}.${extension}`);
  await writeBlob(
    path,
    new Blob([await file.arrayBuffer()], { type: file.type }),
  );
  return path;
}

/** Both sources open the file chooser. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'library' && getSimulation().isPhotoLibraryDenied) {
      return { status: 'denied' };
    }
    const file = await chooseFile('image/jpeg,image/png');
    if (!file) {
      return { status: 'cancelled' };
    }
    const { width, height } = await createImageBitmap(file);
    const path = await copyToCache(
      file,
      file.type === 'image/png' ? 'png' : 'jpg',
    );
    return { status: 'picked', photo: { path, width, height } };
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await chooseFile('');
    return file && copyToCache(file, 'bin');
  },
};
