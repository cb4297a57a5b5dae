import findKey from 'lodash/findKey.js';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Banner from 'common/display/Banner';
import {useLayout} from 'common/hooks/useLayout';
import Screen from 'common/layout/Screen';
import {manageText} from 'localization/manage';
import {pairingText} from 'localization/pairing';
import {selectDraft} from 'store/admin/slice';
import {selectIsPaired} from 'store/session/selectors';
import {selectOnline} from 'store/sync/selectors';
import {spacing} from 'theme';
import ScreenHeader from 'widgets/page/ScreenHeader';
import ClosedHere from 'widgets/pairing/ClosedHere';
import Backups from './Backups';
import {BrowserWarning} from './BrowserAdvice';
import Devices from './Devices';
import Outlet from './Outlet';
import Password from './Password';
import RecordSection from './RecordSection';
import SectionLinks from './SectionLinks';
import {areas, categories} from './sections/containers';
import {methods} from './sections/methods';
import {modifiers} from './sections/modifiers';
import {products} from './sections/products';
import {staff} from './sections/staff';
import {tables} from './sections/tables';
import {taxes} from './sections/taxes';

const LISTS = {
  products,
  categories,
  modifiers,
  taxes,
  tables,
  areas,
  staff,
  methods,
};
const PAGES = {
  outlet: Outlet,
  devices: Devices,
  backups: Backups,
  password: Password,
};
const SECTION_IDS = Object.keys({...LISTS, ...PAGES});

export default function Manage(props) {
  return useSelector(selectIsPaired) ? (
    <Screen>
      <ScreenHeader title={manageText.title} />
      <ClosedHere {...pairingText.closed.manage} />
    </Screen>
  ) : (
    <Sections {...props} />
  );
}

function Sections({route, navigation}) {
  const {isPhone} = useLayout();
  const isOnline = useSelector(selectOnline);
  const draft = useSelector(selectDraft);
  const [first] = useState(
    draft ? findKey(LISTS, {kind: draft.kind}) : SECTION_IDS[0],
  );
  const current = SECTION_IDS.find(id => id === route.params?.section) ?? first;
  const Page = PAGES[current];
  return (
    <Screen style={!isPhone && styles.columns}>
      <SectionLinks
        ids={SECTION_IDS}
        current={current}
        onShow={section => navigation.setParams({section})}
      />
      <View style={styles.main}>
        {isOnline ? null : (
          <Banner icon="cloud-off" message={manageText.offline} />
        )}
        {Page !== Devices && (
          <BrowserWarning
            onShow={() => navigation.setParams({section: 'devices'})}
          />
        )}
        {Page ? (
          <Page disabled={!isOnline} />
        ) : (
          <RecordSection
            key={current}
            section={LISTS[current]}
            disabled={!isOnline}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  main: {flex: 1, gap: spacing.md},
});
