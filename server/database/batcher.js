import {setImmediate as nextTurn} from 'node:timers/promises';

/**
 * Returns `submit(key, job)`. Jobs of one key that wait together go to one call of
 * `run(key, jobs)`, which returns a result for each, so that they share a query or a commit.
 * A group takes jobs until their `weigh(job)` reaches `capacity`.
 */
export function createBatcher({run, capacity, weigh = () => 1}) {
  const queues = new Map();

  function takeGroup(queue) {
    let count = 0;
    for (
      let weight = 0;
      weight < capacity && count < queue.length;
      count += 1
    ) {
      weight += weigh(queue[count].job);
    }
    return queue.splice(0, count);
  }

  async function settle(key, group) {
    try {
      const jobs = group.map(({job}) => job);
      const results = await run(key, jobs);
      group.forEach(({resolve}, index) => resolve(results[index]));
    } catch (error) {
      if (group.length === 1) {
        group[0].reject(error);
        return;
      }
      // A failed run leaves nothing behind. Each job runs again alone, so that only the one at fault fails.
      for (const member of group) {
        await settle(key, [member]);
      }
    }
  }

  async function drain(key, queue) {
    while (queue.length > 0) {
      // Lets the requests that have already arrived join in.
      await nextTurn();
      await settle(key, takeGroup(queue));
    }
    queues.delete(key);
  }

  return (key, job) =>
    new Promise((resolve, reject) => {
      const member = {job, resolve, reject};
      if (queues.has(key)) {
        queues.get(key).push(member);
      } else {
        queues.set(key, [member]);
        drain(key, queues.get(key));
      }
    });
}
