// A ScrollView that is neither watched nor moved by code, so that its browser twin can be light.
export {ScrollView as default} from 'react-native';
