import Share from 'react-native-share';
import type { ShareService } from '../files';

export const shareSheet: ShareService = {
  async share(files, title) {
    const only = files.length === 1 ? files[0] : undefined;
    const { success } = await Share.open({
      // `urls` hides Android apps that take just one file, such as printers.
      ...(only
        ? { url: only.uri, type: only.mimeType }
        : { urls: files.map(file => file.uri) }),
      title,
      subject: title,
      failOnCancel: false,
    });
    return success ? 'shared' : 'dismissed';
  },
};
