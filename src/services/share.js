import {CachesDirectoryPath, writeFile} from 'react-native-fs';
import Share from 'react-native-share';

// A name may hold users' text, which must not become part of a path or an address.
const asFileName = name => name.replace(/[\s/\\:*?"<>|#%]+/g, '-');

const openShareSheet = options => Share.open({...options, failOnCancel: false});

export const share = {
  async file({name, mimeType, text}) {
    const path = `${CachesDirectoryPath}/${asFileName(name)}`;
    await writeFile(path, text, 'utf8');
    await openShareSheet({url: `file://${path}`, type: mimeType});
  },

  async image({name, uri}) {
    await openShareSheet({
      url: uri,
      type: 'image/png',
      filename: asFileName(name),
      useInternalStorage: true,
    });
  },
};
