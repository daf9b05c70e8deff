import { icons as emojiSet } from '@iconify-json/fluent-emoji-flat';

/** Returns the Fluent Emoji Flat icon `emojiName` as a square SVG document. */
export function createEmojiSvg(emojiName: string, sizePx: number): Buffer {
  const icon = emojiSet.icons[emojiName];
  if (!icon) throw new Error(`emojiName=${emojiName} is not in Fluent Emoji Flat`);
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 32 32">${icon.body}</svg>`,
  );
}
