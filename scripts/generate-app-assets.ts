/** Writes the app's icons and the alert sound. */
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const APP_DIRECTORY = `${import.meta.dirname}/../apps/mobile`;
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const DURATION_SECONDS = 1.1;
/** A rising G major arpeggio. */
const NOTES = [
  { frequencyHz: 784, startSeconds: 0 },
  { frequencyHz: 988, startSeconds: 0.14 },
  { frequencyHz: 1175, startSeconds: 0.28 },
];

const BACKGROUND_SVG = '<rect width="64" height="64" fill="#006B54"/>';
/** The smile is cut out, because Android draws notification and themed icons from the alpha channel alone. */
const LOGO_SVG = `<mask id="smile">
    <rect width="64" height="64" fill="#FFFFFF"/>
    <path d="M24.5 27a7.5 7.5 0 0 0 15 0" fill="none" stroke="#000000" stroke-width="3.5" stroke-linecap="round"/>
  </mask>
  <path d="M32 54C22 44 16 36 16 27a16 16 0 0 1 32 0c0 9-6 17-16 27Z" fill="#FFFFFF" mask="url(#smile)"/>`;

/** `margin` is added around the 64-unit canvas. */
function renderIcon(content: string, sizePx: number, margin = 0): ReturnType<typeof sharp> {
  const viewBox = [-margin, -margin, 64 + 2 * margin, 64 + 2 * margin].join(' ');
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}"`;
  return sharp(Buffer.from(`<svg ${attributes}>${content}</svg>`)).png();
}

function calculateAmplitude(timeSeconds: number): number {
  return NOTES.reduce((sum, { frequencyHz, startSeconds }) => {
    const elapsedSeconds = Math.max(0, timeSeconds - startSeconds);
    const envelope = Math.min(1, elapsedSeconds / 0.005) * Math.exp(-7 * elapsedSeconds);
    return sum + 0.55 * envelope * Math.sin(2 * Math.PI * frequencyHz * elapsedSeconds);
  }, 0);
}

/** 16-bit mono PCM. */
function createAlertWav(): Buffer {
  const sampleCount = Math.round(SAMPLE_RATE_HZ * DURATION_SECONDS);
  const wav = Buffer.alloc(WAV_HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount * BYTES_PER_SAMPLE, 40);
  for (let index = 0; index < sampleCount; index += 1) {
    const sample = Math.round(calculateAmplitude(index / SAMPLE_RATE_HZ) * 0x7fff);
    wav.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  }
  return wav;
}

async function writeAsset(relativePath: string, content: Buffer): Promise<void> {
  const path = `${APP_DIRECTORY}/${relativePath}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

// The App Store refuses an icon with an alpha channel, and Android's launchers crop a third of an adaptive icon.
await writeAsset(
  'generated/icon.png',
  await renderIcon(BACKGROUND_SVG + LOGO_SVG, 1024)
    .removeAlpha()
    .toBuffer(),
);
await writeAsset('generated/logo.png', await renderIcon(LOGO_SVG, 1024, 16).toBuffer());
await writeAsset('generated/notification-icon.png', await renderIcon(LOGO_SVG, 96, -8).toBuffer());
await writeAsset('src/platform/expo/generated/alert.wav', createAlertWav());
