import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import { OperatorError } from '../errors.js';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 30_000;

export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }) {
  return new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Self-hosted servers rarely have a DNS name for each bucket.
    forcePathStyle: Boolean(endpoint),
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
}

/** Has the same methods as the disk store. Throws an OperatorError if the bucket is unreachable. */
export async function createS3MediaStore(s3Config) {
  const client = createS3Client(s3Config);
  const { bucket } = s3Config;
  await client.headBucket({ Bucket: bucket }).catch((error) => {
    throw new OperatorError(
      `Cannot open S3_BUCKET "${bucket}" (${error.code ?? error.name}). Check S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.`,
    );
  });

  return {
    async saveFile(fileName, content) {
      await client.putObject({ Bucket: bucket, Key: fileName, Body: content });
    },

    async openFile(fileName) {
      try {
        return (await client.getObject({ Bucket: bucket, Key: fileName })).Body;
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return null;
        }
        throw error;
      }
    },

    async deleteFile(fileName) {
      await client.deleteObject({ Bucket: bucket, Key: fileName });
    },
  };
}
