import {randomUUID} from 'node:crypto';
import pg from 'pg';

const CHANNEL = 'outlet_news';
const RECONNECT_MS = 1000;

/**
 * Passes news between the instances that serve one PostgreSQL database.
 * `onGap` is called when listening resumes, since news may have been missed.
 */
export async function joinPeers({connection, pool}, {onNews, onGap, onError}) {
  const self = randomUUID();
  let client;
  let retry;
  let hasLeft = false;

  function hear({payload}) {
    const {from, news} = JSON.parse(payload);
    if (from !== self) {
      onNews(news);
    }
  }

  async function listen() {
    const attempt = new pg.Client(connection);
    client = attempt;
    attempt.on('notification', hear);
    attempt.on('error', onError);
    attempt.once('end', () => {
      retry = hasLeft ? undefined : setTimeout(listen, RECONNECT_MS);
    });
    try {
      await attempt.connect();
      await attempt.query(`listen ${CHANNEL}`);
      onGap();
    } catch (error) {
      onError(error);
      await attempt.end();
    }
  }

  await listen();
  return {
    tell(news) {
      const payload = JSON.stringify({from: self, news});
      pool.query('select pg_notify($1, $2)', [CHANNEL, payload]).catch(onError);
    },
    async leave() {
      hasLeft = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
