import Share from 'react-native-share';
import type { Sharing } from '../Sharing';
import { resolveFileUri } from './filePaths';

export const deviceSharing: Sharing = {
  async shareText(title, text) {
    await Share.open({
      title,
      subject: title,
      message: text,
      failOnCancel: false,
    });
  },

  async shareFile(path, mimeType) {
    if (!path.startsWith('cache/')) {
      throw new Error(`path must be under cache/, received ${path}`);
    }
    await Share.open({
      url: resolveFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
