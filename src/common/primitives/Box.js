// A View that only lays out and labels. Its browser twin is light because it knows no
// `onLayout` and no touch handler.
export {View as default} from 'react-native';
