import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Banner from 'common/display/Banner';
import EmptyState from 'common/display/EmptyState';
import Sheet from 'common/overlays/Sheet';
import Text from 'common/primitives/Text';
import {CODE_MINUTES, groupedCode, joinLink} from 'domain/pairing';
import {manageText} from 'localization/manage';
import {pairingText} from 'localization/pairing';
import {findJoinedDeviceId, makePairingCode} from 'store/admin/pairing';
import {useFlow, useRecord} from 'store/hooks';
import {selectAll} from 'store/records/selectors';
import QrCode from 'widgets/printing/QrCode';
import FromServer from './FromServer';

const QR_SCALE = 0.8;

export default function PairingSheet({onClose}) {
  return (
    <Sheet
      size="small"
      title={pairingText.add}
      subtitle={pairingText.addIntro}
      onClose={onClose}>
      <FromServer flow={makePairingCode} failedTitle={pairingText.notMade}>
        {(made, makeAnother) => (
          <Invitation key={made.code} {...made} onRenew={makeAnother} />
        )}
      </FromServer>
    </Sheet>
  );
}

/** A device that joins writes its record, which is the cue to ask whether it used our code. */
function useJoinedDevice() {
  const run = useFlow();
  const devices = useSelector(state => selectAll(state, 'device'));
  const [id, setId] = useState();
  useEffect(() => {
    run(findJoinedDeviceId).then(found => found && setId(found));
  }, [run, devices]);
  return useRecord('device', id);
}

function useIsOver(lastsMs) {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), lastsMs);
    return () => clearTimeout(timer);
  }, [lastsMs]);
  return isOver;
}

function Invitation({code, address, isReachable, lastsMs, onRenew}) {
  const joined = useJoinedDevice();
  const isOver = useIsOver(lastsMs);
  if (joined || isOver) {
    return (
      <EmptyState
        icon={joined ? 'circle-check' : 'clock'}
        title={
          joined
            ? pairingText.joined(manageText.devices.named(joined))
            : pairingText.expired
        }>
        <Button title={pairingText.newCode} onPress={onRenew} />
      </EmptyState>
    );
  }
  return (
    <>
      {isReachable ? null : (
        <Banner icon="triangle-alert" message={pairingText.unreachable} />
      )}
      <QrCode text={joinLink(address, code)} dot={QR_SCALE} />
      <Text align="center">{pairingText.howToJoin(address)}</Text>
      <Text variant="title" align="center">
        {groupedCode(code)}
      </Text>
      <Text tone="muted" align="center">
        {pairingText.validFor(CODE_MINUTES)}
      </Text>
    </>
  );
}
