import {useSelector} from 'react-redux';
import {SAMPLES} from 'domain/printing/samples';
import {selectLists} from 'store/admin/selectors';
import {selectPrintContext} from 'store/printing/selectors';
import {useNow} from 'widgets/time/useNow';
import PaperPreview from './PaperPreview';

/** `kind` is 'receipt', 'preBill' or 'ticket'. It fits the side panel. */
export default function SamplePreview({kind}) {
  const context = {
    ...useSelector(selectPrintContext),
    list: useSelector(selectLists),
    at: useNow(),
  };
  return <PaperPreview document={SAMPLES[kind](context)} dot={0.46} />;
}
