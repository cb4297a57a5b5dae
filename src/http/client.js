import axios from 'axios';

export const TIMEOUT_MS = 8000;

/** Every status is an answer; only a missing answer throws. */
export const createHttpClient = adapter =>
  axios.create({timeout: TIMEOUT_MS, validateStatus: null, adapter});
