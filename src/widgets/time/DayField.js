import {useState} from 'react';
import {Platform} from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import {inputStyles} from 'common/controls/inputStyles';
import Labelled from 'common/controls/Labelled';
import Sheet from 'common/overlays/Sheet';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {useFormat} from 'store/hooks';
import {colors} from 'theme';

const DAY = 'YYYY-MM-DD';

/** Picks a day, as 'YYYY-MM-DD', from the platform's calendar. */
export default function DayField({value, onChange, ...labelling}) {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const calendar = (
    <DateTimePicker
      mode="date"
      display={Platform.select({ios: 'inline', default: 'default'})}
      themeVariant="light"
      accentColor={colors.accentFill}
      value={moment(value, DAY).toDate()}
      onDismiss={close}
      onValueChange={(event, date) => {
        close();
        onChange(moment(date).format(DAY));
      }}
    />
  );
  return (
    <Labelled {...labelling}>
      <Touchable
        label={`${labelling.label}: ${format.day(value)}`}
        onPress={() => setOpen(true)}
        style={inputStyles.box}>
        <Icon name="calendar" tone="muted" />
        <Text variant="label">{format.day(value)}</Text>
      </Touchable>
      {isOpen &&
        Platform.select({
          ios: (
            <Sheet title={labelling.label} size="small" onClose={close}>
              {calendar}
            </Sheet>
          ),
          default: calendar,
        })}
    </Labelled>
  );
}
