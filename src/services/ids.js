// Gives Hermes `crypto.getRandomValues`, and does nothing in a browser.
import 'react-native-get-random-values';
import {newId} from './newId';

export const ids = {next: () => newId()};
