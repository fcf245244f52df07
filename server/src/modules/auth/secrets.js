import { hash, randomBytes, randomInt } from 'node:crypto';

export const createRandomToken = (byteCount = 32) => randomBytes(byteCount).toString('base64url');

export const createSignInCode = () => String(randomInt(1_000_000)).padStart(6, '0');

export const hashSecret = (secret) => hash('sha256', secret, 'buffer');
