import type { Sharing } from '../../services/Sharing';
import { browserFileStore } from './browserFileStore';

function downloadBlob(fileName: string, blob: Blob) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would pass to its share sheet. */
export const browserSharing: Sharing = {
  async shareText(title, text) {
    downloadBlob(`${title}.txt`, new Blob([text], { type: 'text/plain' }));
  },
  async shareFile(path, mimeType) {
    const bytes = await browserFileStore.read(path);
    downloadBlob(
      path.slice(path.lastIndexOf('/') + 1),
      new Blob([bytes.slice()], { type: mimeType }),
    );
  },
};
