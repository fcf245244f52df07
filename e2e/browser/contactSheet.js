import sharp from 'sharp';

/** Writes `files` side by side into one picture. */
export async function writeContactSheet(files, outputPath) {
  const join = { across: files.length, shim: 12, background: '#8A9590' };
  await (files.length > 1 ? sharp(files, { join }) : sharp(files[0])).toFile(outputPath);
}
