import {createBatcher} from './batcher.js';

function setUp(capacity = 100) {
  const groups = [];
  const submit = createBatcher({
    capacity,

    async run(key, jobs) {
      groups.push([key, ...jobs]);
      if (jobs.includes('bad')) {
        throw new Error('Rolled back');
      }
      return jobs.map(job => `${job} done`);
    },
  });
  return {groups, submit};
}

test('jobs that wait together share a run, up to its capacity and never across keys', async () => {
  const {groups, submit} = setUp(2);
  const results = await Promise.all([
    submit('cafe', 'a'),
    submit('bar', 'b'),
    submit('cafe', 'c'),
    submit('cafe', 'd'),
  ]);
  expect(results).toEqual(['a done', 'b done', 'c done', 'd done']);
  expect(groups).toEqual([
    ['cafe', 'a', 'c'],
    ['bar', 'b'],
    ['cafe', 'd'],
  ]);
});

test('a job that fails takes no other with it', async () => {
  const {submit} = setUp();
  const results = await Promise.allSettled(
    ['a', 'bad', 'c'].map(job => submit('cafe', job)),
  );
  expect(results).toMatchObject([
    {value: 'a done'},
    {status: 'rejected'},
    {value: 'c done'},
  ]);
  expect(await submit('cafe', 'later')).toBe('later done');
});
