import times from 'lodash/times.js';
import {readConfig} from '../config.js';
import {cleanedUpAfterEach} from '../testing/cleanUp.js';
import {OWNER} from '../testing/outlet.js';
import {DIALECTS} from '../testing/places.js';

const {newPlace, newServer} = cleanedUpAfterEach();

test.each([
  [{}, 'open'],
  [{HOST: 'localhost'}, 'open'],
  [{HOST: '::1'}, 'open'],
  [{HOST: '0.0.0.0'}, 'first'],
  [{HOST: '::'}, 'first'],
  [{HOST: '127.example.com'}, 'first'],
  [{HOST: '0.0.0.0', SIGN_UP: 'Open'}, 'open'],
  [{HOST: '0.0.0.0', SIGN_UP: 'closed'}, 'closed'],
])('with %j, sign-up is %s', (environment, rule) => {
  expect(readConfig(environment).signUp).toBe(rule);
});

test.each(DIALECTS)(
  'on %s, one of those who sign up together is first',
  async dialect => {
    const {client} = await newServer(await newPlace(dialect), {
      SIGN_UP: 'first',
    });
    const signUp = n =>
      client.post('/auth/sign-up', {...OWNER, email: `owner${n}@example.com`});
    const statuses = (await Promise.all(times(4, signUp))).map(
      ({status}) => status,
    );
    expect(statuses.sort()).toEqual([200, 403, 403, 403]);
    expect((await signUp(9)).data.code).toBe('signUpClosed');
  },
);
