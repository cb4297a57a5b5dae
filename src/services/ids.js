import './randomSource';
import {nanoid} from 'nanoid';

const ID_LENGTH = 16;

export const ids = {next: () => nanoid(ID_LENGTH)};
