// Run by `npm run test:s3`, against an S3-compatible server such as the SeaweedFS in .ci/run.
import { randomUUID } from 'node:crypto';
import { testMediaStoreContract } from '@stoopside/dev/testing/mediaStoreContract';
import { describe, expect, it } from 'vitest';
import { createS3Client, createS3MediaStore } from './s3MediaStore.js';

if (!process.env.S3_ENDPOINT) {
  throw new Error('S3_ENDPOINT must be the address of a disposable S3-compatible server');
}

const s3Config = {
  endpoint: process.env.S3_ENDPOINT,
  accessKeyId: process.env.S3_ACCESS_KEY_ID,
  secretAccessKey: process.env.S3_SECRET_ACCESS_KEY,
  region: 'us-east-1',
  bucket: `stoopside-test-${randomUUID()}`,
};
await createS3Client(s3Config).createBucket({ Bucket: s3Config.bucket });
const mediaStore = await createS3MediaStore(s3Config);

describe('createS3MediaStore', () => {
  testMediaStoreContract(mediaStore);

  it('names S3_BUCKET when the bucket does not exist', async () => {
    await expect(createS3MediaStore({ ...s3Config, bucket: 'missing-bucket' })).rejects.toThrow(
      'S3_BUCKET "missing-bucket"',
    );
  });
});
