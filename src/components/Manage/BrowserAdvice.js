import {useEffect, useState} from 'react';
import Button from 'common/controls/Button';
import Banner from 'common/display/Banner';
import Card from 'common/display/Card';
import Text from 'common/primitives/Text';
import {storageText} from 'localization/device';
import {useFlow} from 'store/hooks';
import {findStorageRisks, noteStorageAdvised} from 'store/local/sagas';

function useStorageRisks() {
  const run = useFlow();
  const [risks, setRisks] = useState({});
  useEffect(() => {
    run(findStorageRisks).then(setRisks);
  }, [run]);
  return risks;
}

/** Leads a manager to the advice. It shows in Manage alone, so that no waiter meets it. */
export function BrowserWarning({onShow}) {
  const run = useFlow();
  const {mayBeCleared, addressMayChange, isAdvised} = useStorageRisks();
  const show = () => {
    run(noteStorageAdvised);
    onShow();
  };
  return (mayBeCleared || addressMayChange) && !isAdvised ? (
    <Banner tone="blue" message={storageText.warning}>
      <Button title={storageText.showHow} onPress={show} />
    </Banner>
  ) : null;
}

/** How to keep what a browser has not sent yet. The Android and iOS apps need none of it. */
export default function BrowserAdvice() {
  const {address, mayBeCleared, addressMayChange} = useStorageRisks();
  return address ? (
    <Card title={storageText.title}>
      <Text tone="muted">{storageText.intro}</Text>
      <Text variant="label">{storageText.homeScreen}</Text>
      <Text>{mayBeCleared ? storageText.install : storageText.installed}</Text>
      <Text variant="label">{storageText.address}</Text>
      <Text>
        {addressMayChange
          ? storageText.fixAddress(address)
          : storageText.keepAddress(address)}
      </Text>
    </Card>
  ) : null;
}
