import {useEffect} from 'react';
import ManagersOnly from 'common/ManagersOnly';
import {useManagerAdmission} from 'common/useManagerAdmission';
import {navigationText} from 'localization/navigation';

/** Lets in a manager, or a cashier on a manager's PIN until they leave the screen. */
export default function ManagerGate({name, children}) {
  const title = navigationText.screens[name];
  const {isAdmitted, askManager} = useManagerAdmission(
    navigationText.openAsManager(title),
  );

  useEffect(() => {
    askManager();
  }, [askManager]);

  return isAdmitted ? (
    children
  ) : (
    <ManagersOnly title={title} onAskManager={askManager} />
  );
}
