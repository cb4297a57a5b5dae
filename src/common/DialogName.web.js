import {View} from 'react-native';

/** Names the dialog around it, for a library whose modal takes no label. */
export default function DialogName({label}) {
  const name = node =>
    node?.closest('[aria-modal]')?.setAttribute('aria-label', label);
  return <View ref={name} />;
}
