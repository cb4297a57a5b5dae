import {useEffect} from 'react';
import {navigationText} from 'localization/navigation';
import ManagersOnly from 'widgets/page/ManagersOnly';
import {useManagerAdmission} from 'widgets/page/useManagerAdmission';

/** Lets in a manager, or a cashier on a manager's PIN until they leave the screen. */
export default function ManagerGate({title, children}) {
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
