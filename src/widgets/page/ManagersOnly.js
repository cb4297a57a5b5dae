import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import Screen from 'common/layout/Screen';
import {navigationText} from 'localization/navigation';
import ScreenHeader from './ScreenHeader';

/** What a cashier sees in place of a screen that needs a manager. */
export default function ManagersOnly({title, onAskManager}) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <EmptyState
        icon="lock"
        title={navigationText.forManagers}
        message={navigationText.askManager}>
        <Button
          variant="accent"
          title={navigationText.enterPin}
          onPress={onAskManager}
        />
      </EmptyState>
    </Screen>
  );
}
