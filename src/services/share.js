import {Linking} from 'react-native';
import {CachesDirectoryPath, writeFile} from 'react-native-fs';
import Share from 'react-native-share';

// A name may hold users' text, which must not become part of a path or an address.
const asFileName = name => name.replace(/[\s/\\:*?"<>|#%]+/g, '-');

async function shareFile(name, type, content, encoding) {
  const path = `${CachesDirectoryPath}/${asFileName(name)}`;
  await writeFile(path, content, encoding);
  await Share.open({url: `file://${path}`, type, failOnCancel: false});
}

export const share = {
  /** The system's browser saves it, as it may be larger than the app's memory. */
  download: url => Linking.openURL(url),

  file: ({name, mimeType, text}) => shareFile(name, mimeType, text, 'utf8'),

  /** `uri` is a PNG's data URI. */
  image: ({name, uri}) =>
    shareFile(name, 'image/png', uri.split(',')[1], 'base64'),
};
