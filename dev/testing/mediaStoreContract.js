import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';

const createFileName = () => `${randomUUID()}.jpg`;

/** Defines the tests that every media store must pass. */
export function testMediaStoreContract(mediaStore) {
  it('returns the bytes that were saved', async () => {
    const fileName = createFileName();
    const content = randomBytes(200_000);

    await mediaStore.saveFile(fileName, content);

    expect(content.equals(await buffer(await mediaStore.openFile(fileName)))).toBe(true);
  });

  it('returns null for a missing file', async () => {
    expect(await mediaStore.openFile(createFileName())).toBeNull();
  });

  it('deletes a file', async () => {
    const fileName = createFileName();
    await mediaStore.saveFile(fileName, randomBytes(10));

    await mediaStore.deleteFile(fileName);

    expect(await mediaStore.openFile(fileName)).toBeNull();
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(mediaStore.deleteFile(createFileName())).resolves.toBeUndefined();
  });
}
