import {View} from 'react-native';

/** Stands in for every imported .svg file. */
export default function SvgFile(props) {
  return <View {...props} />;
}
