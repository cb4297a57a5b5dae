import {useDispatch, useSelector} from 'react-redux';
import IconButton from 'common/controls/IconButton';
import Banner from 'common/display/Banner';
import {clockText} from 'localization/clocks';
import {
  disputeNoted,
  selectClockDispute,
  selectIsDisputeNoted,
} from 'store/clock/slice';
import {useFormat} from 'store/hooks';
import {selectActingManagerId} from 'store/session/selectors';
import {useNow} from 'widgets/time/useNow';

const selectUnread = state =>
  selectActingManagerId(state) && !selectIsDisputeNoted(state)
    ? selectClockDispute(state)
    : null;

/** Tells a manager that the server's clock and the devices' disagree. */
export default function ClockWarning({style}) {
  const dispute = useSelector(selectUnread);
  return dispute ? <Strip dispute={dispute} style={style} /> : null;
}

function Strip({dispute, style}) {
  const dispatch = useDispatch();
  const message = clockText.dispute(dispute, useNow(), useFormat());
  return (
    <Banner icon="clock" message={message} style={style}>
      <IconButton
        icon="x"
        variant="plain"
        label={clockText.dismiss}
        onPress={() => dispatch(disputeNoted())}
      />
    </Banner>
  );
}
