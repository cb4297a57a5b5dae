// Text that takes no `onLayout` and no touch handler, so that its browser twin can be light.
export {Text as default} from 'react-native';
