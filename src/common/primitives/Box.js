// A View for layout and labels only. Its browser twin has no `onLayout` and no touch handlers.
export {View as default} from 'react-native';
