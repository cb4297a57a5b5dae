import {commonText} from 'localization/common';
import {troubleText} from 'localization/navigation';
import Button from './Button';
import DrawerButton from './DrawerButton';
import EmptyState from './EmptyState';
import Screen from './Screen';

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
