import type { Database } from '@superapp/server/db/database.ts';
import sharp from 'sharp';
import { createEmojiSvg } from '../emoji-svg.ts';
import type { MerchantTemplate } from './catalogue-files.ts';
import { createDemoId } from './cities.ts';

/** A cover's emoji stays whole when the image is cropped to any ratio from 1:1 to 4:1. */
const IMAGE_FORMATS = {
  item: { width: 360, height: 360, emojiSize: 216 },
  cover: { width: 1200, height: 400, emojiSize: 232 },
};
type ImageFormat = keyof typeof IMAGE_FORMATS;

const TINTS = ['#FFE3C7', '#FFF0D1', '#FBDFDC', '#DCEBFB', '#E1F3D8', '#ECE3FA'];

export function getImageId(format: ImageFormat, emoji: string): string {
  return createDemoId('image', format, emoji);
}

async function drawImage(format: ImageFormat, emoji: string, index: number): Promise<{ id: string; content: Buffer }> {
  const { width, height, emojiSize } = IMAGE_FORMATS[format];
  const [marginX, marginY] = [(width - emojiSize) / 2, (height - emojiSize) / 2];
  const background = TINTS[index % TINTS.length];
  const content = await sharp(createEmojiSvg(emoji, emojiSize))
    .flatten({ background })
    .extend({ top: marginY, bottom: marginY, left: marginX, right: marginX, background })
    .webp({ quality: 90, effort: 0 })
    .toBuffer();
  return { id: getImageId(format, emoji), content };
}

/** Inserts one image for each distinct emoji of the merchants and of their items. */
export async function seedImages(db: Database, merchants: MerchantTemplate[]): Promise<void> {
  const items = merchants.flatMap(({ sections }) => sections).flatMap((section) => section.items);
  for (const [format, templates] of [
    ['cover', merchants],
    ['item', items],
  ] as const) {
    const emojis = [...new Set(templates.map(({ emoji }) => emoji))];
    const images = await Promise.all(emojis.map((emoji, index) => drawImage(format, emoji, index)));
    await db.insertInto('images').values(images).execute();
  }
}
