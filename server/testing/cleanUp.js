/* global afterEach */
import {createPlace} from './places.js';
import {startServer} from './serverProcess.js';

/** Makers of places and server processes that go away again after each test. */
export function cleanedUpAfterEach() {
  const undo = [];
  afterEach(async () => {
    while (undo.length > 0) {
      await undo.pop()();
    }
  });
  return {
    async newPlace(dialect = 'sqlite') {
      const place = await createPlace(dialect);
      undo.push(place.remove);
      return place;
    },
    async newServer(place, env) {
      const server = await startServer(place, env);
      undo.push(() => server.stop('SIGKILL'));
      return server;
    },
  };
}
