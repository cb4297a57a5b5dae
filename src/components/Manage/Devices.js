import {useCallback, useEffect, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Badge from 'common/Badge';
import Button from 'common/Button';
import Card from 'common/Card';
import EmptyState from 'common/EmptyState';
import FormOwnerPassword from 'common/form/FormOwnerPassword';
import FormSheet from 'common/form/FormSheet';
import {useSavingForm} from 'common/form/useSavingForm';
import ListRow from 'common/ListRow';
import Loading from 'common/Loading';
import Text from 'common/Text';
import {commonText} from 'localization/common';
import {backlogText} from 'localization/device';
import {manageText} from 'localization/manage';
import {loadDevices, signDeviceOut} from 'store/admin/account';
import {useFlow, useFormat} from 'store/hooks';
import {selectDevice} from 'store/session/selectors';
import {selectWaitingCount} from 'store/sync/selectors';
import {spacing} from 'theme';
import BrowserAdvice from './BrowserAdvice';

const text = manageText.devices;

// The server notes a connected device about once a minute.
const SILENT_MS = 3 * 60_000;

export default function Devices({disabled}) {
  const run = useFlow();
  const [answer, setAnswer] = useState();
  const [leaving, setLeaving] = useState();
  const load = useCallback(() => run(loadDevices).then(setAnswer), [run]);
  useEffect(() => {
    load();
  }, [load]);

  function closeSheet() {
    setLeaving();
    load();
  }

  if (!answer) {
    return <Loading />;
  }
  if (!answer.ok) {
    return (
      <EmptyState icon="cloud-off" title={text.failed} message={answer.message}>
        <Button title={commonText.retry} onPress={load} />
      </EmptyState>
    );
  }
  return (
    <>
      <ScrollView contentContainerStyle={styles.cards}>
        <Card title={text.title}>
          <Text tone="muted">{text.intro}</Text>
          {answer.data.devices.map(device => (
            <DeviceRow
              key={device.id}
              device={device}
              listedAt={answer.data.now}
              disabled={disabled}
              onSignOut={() => setLeaving(device)}
            />
          ))}
        </Card>
        <BrowserAdvice />
      </ScrollView>
      {leaving && <SignOutSheet device={leaving} onClose={closeSheet} />}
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

function SignOutSheet({device, onClose}) {
  const run = useFlow();
  const form = useSavingForm(
    {password: ''},
    ({password}) => run(signDeviceOut, device.id, password),
    onClose,
  );
  return (
    <FormSheet
      form={form}
      size="small"
      title={text.signOutNamed(device)}
      submitTitle={text.signOut}
      onClose={onClose}>
      <FormOwnerPassword form={form} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({cards: {gap: spacing.md}});
