import {StyleSheet} from 'react-native';
import ChipRow from 'common/controls/ChipRow';
import EmptyState from 'common/display/EmptyState';
import Scroller from 'common/primitives/Scroller';
import {GROUPS} from 'domain/settings/registry';
import {settingsText} from 'localization/settings';

const GROUP_OPTIONS = GROUPS.map(({name}) => ({value: name, label: name}));

/** A search with no match, or the list of changed settings when there are none. */
export default function NoEntries({query, onShow}) {
  if (!query) {
    return (
      <EmptyState
        icon="settings"
        title={settingsText.nothingChanged}
        message={settingsText.nothingChangedHint}
      />
    );
  }
  return (
    <Scroller keyboardShouldPersistTaps="handled">
      <EmptyState
        icon="search"
        title={settingsText.noMatch}
        message={settingsText.noMatchHint}
      />
      <ChipRow
        layout="wrap"
        label={settingsText.allGroups}
        options={GROUP_OPTIONS}
        onChange={group => onShow({group})}
        style={styles.groups}
      />
    </Scroller>
  );
}

const styles = StyleSheet.create({groups: {justifyContent: 'center'}});
