import { MAX_UPLOAD_PIXELS } from '@stoopside/domain/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../../errors.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const PHOTO_SIZE_PX = 1600;
const THUMBNAIL_SIZE_PX = 400;
const FIT_INSIDE = { fit: 'inside', withoutEnlargement: true };

// No image is decoded twice, so a cache would only hold memory.
sharp.cache(false);
// Reading the header of an SVG file already parses all of it.
sharp.block({ operation: ['VipsForeignLoadSvgFile'] });
// Bounds memory, and leaves threads of Node's pool free for file reads.
const limitConcurrency = pLimit(2);

function throwUnsupportedImage() {
  throw new ApiError(415, 'unsupported_image');
}

async function readHeader(path) {
  return sharp(path, { limitInputPixels: false }).metadata();
}

async function convertImage(path) {
  const { format, width, height } = await readHeader(path).catch(throwUnsupportedImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwUnsupportedImage();
  }
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new ApiError(413, 'image_too_large', { maxMegapixels: MAX_UPLOAD_PIXELS / 1_000_000 });
  }

  const photo = await sharp(path, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX, FIT_INSIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(throwUnsupportedImage);
  const thumbnail = await sharp(photo)
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, FIT_INSIDE)
    .webp({ quality: 70, effort: 2 })
    .toBuffer();
  return { photo, thumbnail };
}

/** Resolves to an upright JPEG and its WebP thumbnail, both without metadata. */
export function encodePhoto(path) {
  return limitConcurrency(convertImage, path);
}
