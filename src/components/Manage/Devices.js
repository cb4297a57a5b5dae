import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import ListRow from 'common/controls/ListRow';
import Badge from 'common/display/Badge';
import Card from 'common/display/Card';
import Text from 'common/primitives/Text';
import {backlogText} from 'localization/device';
import {manageText} from 'localization/manage';
import {pairingText} from 'localization/pairing';
import {loadDevices, signDeviceOut} from 'store/admin/account';
import {useFlow, useFormat} from 'store/hooks';
import {selectDevice} from 'store/session/selectors';
import {selectWaitingCount} from 'store/sync/selectors';
import {spacing} from 'theme';
import BrowserAdvice from './BrowserAdvice';
import FromServer from './FromServer';
import OwnerPasswordSheet from './OwnerPasswordSheet';
import PairingSheet from './PairingSheet';

const text = manageText.devices;

// The server notes a connected device about once a minute.
const SILENT_MS = 3 * 60_000;

export default function Devices({disabled}) {
  return (
    <FromServer flow={loadDevices} failedTitle={text.failed}>
      {(list, reload) => (
        <DeviceList {...list} disabled={disabled} onChanged={reload} />
      )}
    </FromServer>
  );
}

function DeviceList({devices, now, disabled, onChanged}) {
  const run = useFlow();
  const [leaving, setLeaving] = useState();
  const [isAdding, setAdding] = useState(false);

  function closeSheet() {
    setLeaving();
    setAdding(false);
    onChanged();
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.cards}>
        <Card title={text.title}>
          <Text tone="muted">{text.intro}</Text>
          <Button
            variant="accent"
            icon="plus"
            title={pairingText.add}
            disabled={disabled}
            onPress={() => setAdding(true)}
            style={styles.add}
          />
          {devices.map(device => (
            <DeviceRow
              key={device.id}
              device={device}
              listedAt={now}
              disabled={disabled}
              onSignOut={() => setLeaving(device)}
            />
          ))}
        </Card>
        <BrowserAdvice />
      </ScrollView>
      {isAdding && <PairingSheet onClose={closeSheet} />}
      {leaving && (
        <OwnerPasswordSheet
          title={text.signOutNamed(leaving)}
          submitTitle={text.signOut}
          onSubmit={password => run(signDeviceOut, leaving.id, password)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function backlogNote({bills, since, at, isSent}, {dateTime}) {
  return isSent
    ? backlogText.sent(bills, dateTime(since), dateTime(at))
    : backlogText.unsent(bills, dateTime(since));
}

function DeviceRow({device, listedAt, disabled, onSignOut}) {
  const format = useFormat();
  const isThisOne = useSelector(selectDevice).id === device.id;
  const waiting = useSelector(selectWaitingCount);
  const isSilent = device.signedIn && listedAt - device.lastSeenAt > SILENT_MS;
  const notes = [
    device.isPaired && pairingText.mark,
    text.lastSeen(format.dateTime(device.lastSeenAt)),
    isSilent && backlogText.mayHoldSales,
    device.backlog && backlogNote(device.backlog, format),
  ];
  const signOutButton = device.signedIn && !isThisOne && (
    <Button
      variant="danger"
      title={text.signOut}
      label={text.signOutNamed(device)}
      disabled={disabled}
      onPress={onSignOut}
    />
  );
  return (
    <ListRow
      title={text.named(device)}
      subtitle={notes.filter(Boolean).join('\n')}
      actions={signOutButton}>
      {isThisOne && <Badge tone="blue" title={text.current} />}
      {isThisOne && waiting > 0 && (
        <Badge tone="amber" title={backlogText.waitingNow(waiting)} />
      )}
      {isSilent && <Badge tone="amber" title={backlogText.notConnected} />}
      {device.signedIn ? null : <Badge title={text.signedOut} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.md},
  add: {alignSelf: 'flex-start'},
});
