import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import IconButton from 'common/controls/IconButton';
import EmptyState from 'common/display/EmptyState';
import Loading from 'common/display/Loading';
import {useLayout} from 'common/hooks/useLayout';
import Screen from 'common/layout/Screen';
import {dayRange} from 'domain/calendar';
import {periodText} from 'domain/reports/tables';
import {commonText} from 'localization/common';
import {pairingText} from 'localization/pairing';
import {reportText} from 'localization/reports';
import {useFlow, useFormat, useSetting} from 'store/hooks';
import {exportReport, printSummary} from 'store/reports/sagas';
import {selectIsPaired} from 'store/session/selectors';
import ScreenHeader from 'widgets/page/ScreenHeader';
import ClosedHere from 'widgets/pairing/ClosedHere';
import DayRangePicker from 'widgets/time/DayRangePicker';
import {useToday} from 'widgets/time/useToday';
import ReportBody from './ReportBody';
import {useReport} from './useReport';

const PRESETS = [
  'today',
  'yesterday',
  'this week',
  'last week',
  'this month',
  'last month',
  'this year',
];

/** A preset keeps its meaning when the day changes under an open screen. */
function useRange(today, isPaired) {
  const weekStart = useSetting('region.weekStart');
  const usual = useSetting('report.range');
  const [chosen, choose] = useState({preset: isPaired ? 'today' : usual});
  const range = PRESETS.includes(chosen.preset)
    ? {...chosen, ...dayRange(chosen.preset, today, weekStart)}
    : chosen;
  return [range, choose];
}

export default function Reports() {
  const format = useFormat();
  const today = useToday();
  const isPaired = useSelector(selectIsPaired);
  const [range, chooseRange] = useRange(today, isPaired);
  const isClosed = isPaired && (range.from !== today || range.to !== today);
  const {report, isLoading, retry} = useReport(range, isClosed);
  return (
    <Screen scroll>
      <ScreenHeader
        title={reportText.title}
        subtitle={periodText(range, format)}>
        <Action
          icon="printer"
          title={reportText.print}
          flow={printSummary}
          report={report}
        />
        <Action
          icon="download"
          variant="accent"
          title={reportText.exportCsv}
          flow={exportReport}
          report={report}
        />
      </ScreenHeader>
      <DayRangePicker
        value={range}
        onChange={chooseRange}
        today={today}
        presets={PRESETS}
      />
      {isLoading && <Loading />}
      {report && <ReportBody report={report} />}
      {isClosed && <ClosedHere {...pairingText.closed.reports} />}
      {!isClosed && !isLoading && !report && (
        <EmptyState
          icon="cloud-off"
          title={reportText.unavailable}
          message={reportText.unavailableHint}>
          <Button title={commonText.retry} onPress={retry} />
        </EmptyState>
      )}
    </Screen>
  );
}

function Action({title, flow, report, ...look}) {
  const run = useFlow();
  const {isPhone} = useLayout();
  const button = {...look, disabled: !report, onPress: () => run(flow, report)};
  return isPhone ? (
    <IconButton {...button} label={title} />
  ) : (
    <Button {...button} title={title} />
  );
}
