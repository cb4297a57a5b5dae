import {setImmediate as nextTurn} from 'node:timers/promises';
import {meanwhile} from './meanwhile.js';

const fail = () => Promise.reject(new Error('failed'));

test.each(['storing', 'work'])(
  'a failure of the %s is thrown only once the other has ended',
  async failing => {
    const ended = jest.fn();
    const slow = () => nextTurn().then(nextTurn).then(nextTurn).then(ended);
    const both =
      failing === 'work' ? meanwhile(slow(), fail) : meanwhile(fail(), slow);
    await expect(both).rejects.toThrow('failed');
    expect(ended).toHaveBeenCalled();
  },
);
