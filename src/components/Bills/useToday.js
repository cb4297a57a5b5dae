import {useNow} from 'common/useNow';
import {businessTime} from 'domain/calendar';
import {useSetting} from 'store/hooks';

export const useToday = () =>
  businessTime(
    useNow(),
    useSetting('region.timeZone'),
    useSetting('region.dayStart'),
  ).day;
