import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import {manageText} from 'localization/manage';
import {addSampleMenu, removeSampleMenu} from 'store/admin/sagas';
import {selectHasSamples} from 'store/admin/selectors';
import {useFlow, useList} from 'store/hooks';

/** Offers the sample menu while there are no products, and its removal while it is there. */
export default function SampleMenuButton({disabled}) {
  const run = useFlow();
  const isEmpty = useList('product').length === 0;
  const hasSamples = useSelector(selectHasSamples);
  const {add, remove} = manageText.sample;
  return (
    <>
      {isEmpty && (
        <Button
          title={add}
          disabled={disabled}
          onPress={() => run(addSampleMenu)}
        />
      )}
      {hasSamples && (
        <Button
          title={remove}
          disabled={disabled}
          onPress={() => run(removeSampleMenu)}
        />
      )}
    </>
  );
}
