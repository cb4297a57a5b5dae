import {randomBytes} from 'node:crypto';

/** 16 random URL-safe characters. */
export const newId = () => randomBytes(12).toString('base64url');
