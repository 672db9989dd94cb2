import { bytesToHex, randomBytes } from '@noble/hashes/utils';
import { v4 as createUuidV4 } from 'uuid';

import type { RandomSource } from '../interfaces/RandomSource';

/** Both libraries call `crypto.getRandomValues`, which `index.js` installs first. */
export const randomSource: RandomSource = {
  createUuid: () => createUuidV4(),
  createHex: byteCount => bytesToHex(randomBytes(byteCount)),
};
