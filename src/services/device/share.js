import Share from 'react-native-share';
import {resolvePath} from './files';

export const share = {
  async shareFile({path, mimeType}) {
    const encodedPath = resolvePath(path)
      .split('/')
      .map(encodeURIComponent)
      .join('/');
    await Share.open({
      url: `file://${encodedPath}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
