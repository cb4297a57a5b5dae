import './randomSource';
import {newId} from './newId';

export const ids = {next: () => newId()};
