import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import Screen from 'common/layout/Screen';
import {commonText} from 'localization/common';
import {troubleText} from 'localization/navigation';
import DrawerButton from './DrawerButton';

export default function TroublePage({trouble, onRetry}) {
  return (
    <Screen scroll>
      <DrawerButton />
      <EmptyState icon="triangle-alert" {...troubleText[trouble]}>
        <Button variant="accent" title={commonText.retry} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
