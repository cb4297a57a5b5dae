import pick from 'lodash/pick.js';
import {useSelector} from 'react-redux';
import ListRow from 'common/controls/ListRow';
import FormSheet from 'common/form/FormSheet';
import {useSavingForm} from 'common/form/useSavingForm';
import {changedFields} from 'domain/catalogue/edits';
import {manageText} from 'localization/manage';
import {useFlow} from 'store/hooks';
import {saveRecords} from 'store/records/sagas';
import {selectOutlet} from 'store/records/selectors';
import OutletFields from 'widgets/fields/OutletFields';
import ReceiptTextFields from 'widgets/fields/ReceiptTextFields';
import SummaryCard from './SummaryCard';

const text = manageText.outlet;
const BLANK = {name: '', currency: '', receiptHeader: '', receiptFooter: ''};

// An outlet that was set up through the API may have no details yet.
const useOutlet = () => useSelector(selectOutlet) ?? BLANK;

export default function Outlet({disabled}) {
  const outlet = useOutlet();
  return (
    <SummaryCard text={text} Editor={OutletSheet} disabled={disabled}>
      {Object.keys(BLANK).map(field => (
        <ListRow
          key={field}
          title={text[field]}
          subtitle={outlet[field] || text.notSet}
        />
      ))}
    </SummaryCard>
  );
}

function OutletSheet({onClose}) {
  const run = useFlow();
  const form = useSavingForm(
    pick(useOutlet(), Object.keys(BLANK)),
    values =>
      run(saveRecords, 'outlet', [
        changedFields(form.formState.defaultValues, values),
      ]),
    onClose,
  );
  return (
    <FormSheet form={form} title={text.edit} onClose={onClose}>
      <OutletFields form={form} />
      <ReceiptTextFields form={form} />
    </FormSheet>
  );
}
