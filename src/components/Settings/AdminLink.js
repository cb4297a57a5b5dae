import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import ListRow from 'common/controls/ListRow';
import {spacing} from 'theme';

export default function AdminLink({entry: {label, help, section}}) {
  const navigation = useNavigation();
  return (
    <ListRow
      chevron
      title={label}
      subtitle={help}
      onPress={() => navigation.navigate('Manage', {section})}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: {paddingHorizontal: spacing.sm, borderBottomWidth: 0},
});
