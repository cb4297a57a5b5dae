import FormPicker from 'common/form/FormPicker';
import {manageText} from 'localization/manage';
import {useRecordOptions} from './useRecordOptions';

/** Picks any number of the records of a kind. With none to pick, it is not shown. */
export default function RecordsField({kind, ...picker}) {
  const options = useRecordOptions(kind);
  return (
    options.length > 0 && (
      <FormPicker
        multiple
        placeholder={manageText.none}
        options={options}
        {...picker}
      />
    )
  );
}
