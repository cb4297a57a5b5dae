import moment from 'moment';
import {useEffect, useState} from 'react';
import {lockTimeLeft} from 'domain/staff/lockout';
import {staffText} from 'localization/staff';
import {now} from 'store/context';
import {useFlow} from 'store/hooks';

const SECOND = 1000;

function describe(milliseconds) {
  const left = moment.duration(Math.ceil(milliseconds / SECOND), 'seconds');
  const seconds = String(left.seconds()).padStart(2, '0');
  return staffText.lockedFor(`${Math.floor(left.asMinutes())}:${seconds}`);
}

/** "Locked for 4:59", counting down; undefined once the person may try again. */
export function useLockCountdown({lockedUntil}) {
  const run = useFlow();
  const [timeLeft, setTimeLeft] = useState(0);

  useEffect(() => {
    if (!lockedUntil) {
      return undefined;
    }
    const tick = async () => {
      const left = lockTimeLeft({lockedUntil}, await run(now));
      setTimeLeft(left);
      if (left === 0) {
        clearInterval(timer);
      }
    };
    const timer = setInterval(tick, SECOND);
    tick();
    return () => clearInterval(timer);
  }, [lockedUntil, run]);

  return lockedUntil && timeLeft > 0 ? describe(timeLeft) : undefined;
}
