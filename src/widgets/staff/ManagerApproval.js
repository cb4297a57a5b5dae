import Text from 'common/primitives/Text';
import {isActiveManager} from 'domain/catalogue/roles';
import {staffText} from 'localization/staff';
import PinPad from './PinPad';
import StaffTiles from './StaffTiles';
import {useStaffChoice} from './useStaffChoice';

/** A manager's PIN, under the same lockout as signing in. */
export default function ManagerApproval({onApproved}) {
  const {people, chosen: manager, choose} = useStaffChoice(isActiveManager);
  return (
    <>
      <StaffTiles
        compact
        people={people}
        columns={Math.min(people.length, 2)}
        chosenId={manager?.id}
        onChoose={choose}
      />
      {manager ? (
        <PinPad key={manager.pinHash} staff={manager} onPassed={onApproved} />
      ) : (
        <Text tone="muted" align="center">
          {staffText.chooseManager}
        </Text>
      )}
    </>
  );
}
