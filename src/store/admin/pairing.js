import {call, select} from 'redux-saga/effects';
import {request} from 'store/session/request';
import {selectServerUrl} from 'store/session/selectors';

const THIS_COMPUTER = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])([:/]|$)/;

/** Its `data` is `{code, lastsMs, address, isReachable}`, where the other device opens `address`. */
export function* makePairingCode() {
  const answer = yield call(request, {
    method: 'post',
    url: '/devices/code',
    data: {},
  });
  if (!answer.ok) {
    return answer;
  }
  const {code, endsAt, now, addresses} = answer.data;
  const own = yield select(selectServerUrl);
  const shared = [own, ...addresses].find(url => !THIS_COMPUTER.test(url));
  return {
    ok: true,
    data: {
      code,
      lastsMs: endsAt - now,
      address: shared ?? own,
      isReachable: Boolean(shared),
    },
  };
}

/** The device that has used this one's last code, if any has. */
export function* findJoinedDeviceId() {
  const {ok, data} = yield call(request, {url: '/devices/code'});
  return ok ? data.usedBy : null;
}
