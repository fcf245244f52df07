import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { testMediaStoreContract } from '@stoopside/dev/testing/mediaStoreContract';
import { afterAll, describe } from 'vitest';
import { createDiskMediaStore } from './diskMediaStore.js';

const directory = await mkdtemp(join(tmpdir(), 'stoopside-media-'));
const mediaStore = await createDiskMediaStore(directory);
afterAll(() => rm(directory, { recursive: true }));

describe('createDiskMediaStore', () => testMediaStoreContract(mediaStore));
