import { LIMITS } from '@errand/core';
import pLimit from 'p-limit';
import type { Sharp } from 'sharp';
import type { Tables } from '../db/tables';
import { Refusal } from '../http/refusal';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const LONGEST_SIDE_PX = 1600;

/** What a picture may take up: a product's is for show, and there are few; an order's is a record, and there are many. */
export const PICTURE_BYTES = { product: 400_000, order: 64_000 };

/** Tried in turn until one fits. Small print outlasts a low quality better than it does fewer pixels. */
const ENCODINGS = [
  { side: 1600, quality: 75 },
  { side: 1600, quality: 40 },
  { side: 1400, quality: 25 },
  { side: 1280, quality: 15 },
  { side: 1120, quality: 12 },
  { side: 960, quality: 10 },
  { side: 720, quality: 10 },
  { side: 480, quality: 10 },
];

// Decoding can take 6 bytes a pixel. The app shrinks its photos first, and those never wait behind a camera's original.
const SMALL_PIXELS = 4_000_000;
/** It is held whole, at up to 8 bytes a pixel. No camera makes one. */
const INTERLACED_PNG_PIXELS = 16_000_000;
const lanes = { small: pLimit(2), large: pLimit(1) };

export type Picture = Pick<Tables['photos'], 'bytes' | 'contentType'>;

function unreadable(): never {
  throw new Refusal('bad_photo');
}

async function encodeWithin(image: Sharp, mostBytes: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const { data, info } = await image
    .autoOrient()
    .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  let step = 0;
  for (;;) {
    const { side, quality } = ENCODINGS[step]!;
    const bytes = await sharp(data, { raw: { width, height, channels } })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality, effort: 2 })
      .toBuffer();
    if (bytes.length <= mostBytes || step === ENCODINGS.length - 1) return bytes;
    // No step saves more than two thirds, so those that cannot fit are passed over.
    step = Math.min(step + Math.ceil(Math.log(bytes.length / mostBytes) / Math.log(3)), ENCODINGS.length - 1);
  }
}

/** Upright, shrunk, with its transparency and without metadata. */
export async function cleanPicture(upload: Buffer, mostBytes: number): Promise<Picture> {
  if (upload.length === 0) unreadable();
  const { default: sharp } = await import('sharp');
  // No picture is opened twice, and the cache would keep each decoder's memory.
  sharp.cache(false);
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { format, width, height, isProgressive } = await image.metadata().catch(unreadable);
  if (!PHOTO_FORMATS.includes(format)) unreadable();
  const mostPixels = format === 'png' && isProgressive ? INTERLACED_PNG_PIXELS : LIMITS.photoPixels;
  if (width * height > mostPixels) throw new Refusal('too_large');
  const lane = lanes[width * height > SMALL_PIXELS ? 'large' : 'small'];
  return {
    bytes: await lane(() => encodeWithin(image, mostBytes).catch(unreadable)),
    contentType: 'image/webp',
  };
}
