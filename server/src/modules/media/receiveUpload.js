import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_UPLOAD_BYTES } from '@stoopside/domain/limits';
import { ApiError } from '../../errors.js';

async function writeFilePart(request, path) {
  try {
    const { file } = await request.file();
    await writeFile(path, file, { mode: 0o600 });
    return { isTruncated: file.truncated };
  } catch (error) {
    // A failed system call, such as on a full disk, is our fault and must stay retryable.
    throw error.syscall ? error : new ApiError(400, 'file_required');
  }
}

/** Streams the multipart file to a temporary path, which exists until `processFile(path)` settles. */
export async function receiveUpload(request, processFile) {
  const path = join(tmpdir(), `stoopside-upload-${randomUUID()}`);
  try {
    const { isTruncated } = await writeFilePart(request, path);
    if (isTruncated) {
      throw new ApiError(413, 'upload_too_large', { maxMegabytes: MAX_UPLOAD_BYTES / 1024 ** 2 });
    }
    return await processFile(path);
  } finally {
    await rm(path, { force: true });
  }
}
