import {screen} from '@testing-library/react-native';
import {openDevice, openOutlet} from '../../../test/device.js';
import {renderScreen} from '../../../test/renderScreen.js';
import DayRangePicker from './DayRangePicker';

jest.mock('./useNow', () => ({useNow: () => Date.parse('2026-03-03T02:00Z')}));

async function showPicker(today) {
  const settings = {'region.timeZone': 'UTC', 'region.clock24': true};
  await renderScreen(
    await openDevice(await openOutlet({settings})),
    <DayRangePicker today={today} value={{preset: 'today'}} />,
  );
}

test('after midnight, it says why today is still the day before', async () => {
  await showPicker('2026-03-02');
  expect(screen.getByText(/is still 02\/03\/2026.* 04:00/)).toBeVisible();
});

test('it says nothing while the business day is the calendar’s', async () => {
  await showPicker('2026-03-03');
  expect(screen.queryByText(/is still/)).toBeNull();
});
