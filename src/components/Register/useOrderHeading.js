import {shallowEqual, useSelector} from 'react-redux';
import {minutesBetween} from 'domain/calendar';
import {guestsOnBill} from 'domain/orders/guests';
import {orderTitle} from 'domain/orders/names';
import {isOpen} from 'domain/orders/status';
import {commonText, dotted, orderStatusText} from 'localization/common';
import {orderText} from 'localization/ordering';
import {registerText} from 'localization/register';
import {selectSettings} from 'store/records/selectors';
import {
  selectCurrentOrder,
  selectOffersTakeaway,
} from 'store/register/selectors';
import {useNow} from 'widgets/time/useNow';

function selectHeading(state, now) {
  const order = selectCurrentOrder(state);
  const settings = selectSettings(state);
  if (!order) {
    return selectOffersTakeaway(state)
      ? {
          title: settings['order.takeawayLabel'],
          subtitle: registerText.newOrder,
        }
      : {title: registerText.noTable};
  }
  const minutes = commonText.minutes(minutesBetween(order.openedAt, now));
  return {
    title: orderTitle(order, settings),
    subtitle: dotted(
      guestsOnBill(order) && orderText.guests(guestsOnBill(order)),
      minutes,
      !isOpen(order) && orderStatusText[order.status],
    ),
  };
}

/** `{title, subtitle}` for the order on the Register. */
export function useOrderHeading() {
  const now = useNow();
  return useSelector(state => selectHeading(state, now), shallowEqual);
}
