import {businessTime} from 'domain/calendar';
import {useSetting} from 'store/hooks';
import {useNow} from './useNow';

/** The outlet's current business day. */
export const useToday = () =>
  businessTime(
    useNow(),
    useSetting('region.timeZone'),
    useSetting('region.dayStart'),
  ).day;
