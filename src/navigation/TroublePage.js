import Button from 'common/Button';
import DrawerButton from 'common/DrawerButton';
import EmptyState from 'common/EmptyState';
import Screen from 'common/Screen';
import {commonText} from 'localization/common';
import {troubleText} from 'localization/navigation';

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
