import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import Heading from 'common/display/Heading';
import {useLayout} from 'common/hooks/useLayout';
import Screen from 'common/layout/Screen';
import Row from 'common/primitives/Row';
import Scroller from 'common/primitives/Scroller';
import Text from 'common/primitives/Text';
import {isInUse} from 'domain/catalogue/records';
import {isActiveManager} from 'domain/catalogue/roles';
import {staffText} from 'localization/staff';
import {useFlow} from 'store/hooks';
import {selectOutlet} from 'store/records/selectors';
import {staffEntered} from 'store/session/slice';
import {signOutWithApproval} from 'store/staff/sagas';
import {sizes, spacing} from 'theme';
import {lazyOverlay} from 'widgets/page/lazyView';
import PinPad from 'widgets/staff/PinPad';
import StaffTiles from 'widgets/staff/StaffTiles';
import {useStaffChoice} from 'widgets/staff/useStaffChoice';
import ForgotPin from './ForgotPin';

const Sheet = lazyOverlay(() => import('common/overlays/Sheet'));

const TILE_WIDTH = 190;

export default function StaffPin() {
  const run = useFlow();
  const outlet = useSelector(selectOutlet);
  const {isPhone, width} = useLayout();
  const {people, chosen, choose} = useStaffChoice(isInUse, {
    needsTap: isPhone,
  });
  const gridWidth = isPhone ? width : width - sizes.cart;
  return (
    <Screen
      side={!isPhone && <SidePad staff={chosen} />}
      sideWidth={sizes.cart}>
      <Row>
        <Heading title={staffText.title} subtitle={outlet?.name} />
      </Row>
      <Scroller contentContainerStyle={styles.tiles}>
        <StaffTiles
          people={people}
          columns={Math.max(2, Math.floor(gridWidth / TILE_WIDTH))}
          chosenId={chosen?.id}
          onChoose={choose}
        />
      </Scroller>
      <Row>
        <Button
          variant="plain"
          icon="log-out"
          title={staffText.signOut}
          onPress={() => run(signOutWithApproval)}
        />
      </Row>
      {isPhone && chosen ? (
        <Sheet title={staffText.enterPin(chosen.name)} onClose={() => choose()}>
          <SignInPad staff={chosen} />
        </Sheet>
      ) : null}
    </Screen>
  );
}

function SidePad({staff}) {
  if (!staff) {
    return <EmptyState icon="key-round" message={staffText.chooseName} />;
  }
  return (
    <Scroller
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.side}>
      <Text variant="heading" align="center">
        {staffText.enterPin(staff.name)}
      </Text>
      <SignInPad staff={staff} />
    </Scroller>
  );
}

function SignInPad({staff}) {
  const dispatch = useDispatch();
  return (
    <>
      <PinPad
        key={staff.pinHash}
        staff={staff}
        onPassed={id => dispatch(staffEntered(id))}
      />
      {isActiveManager(staff) && <ForgotPin manager={staff} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {paddingBottom: spacing.xs},
  side: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
