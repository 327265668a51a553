import path from 'node:path';

import sharp, { type CreateText, type OverlayOptions } from 'sharp';

const GAP = 12;
const CAPTION_HEIGHT = 28;
const BACKGROUND_COLOR = '#C9CCD3';

/** Writes the images at `filePaths` side by side, each under its name. */
export async function writeContactSheet(
  filePaths: string[],
  outputPath: string,
): Promise<void> {
  const layers: OverlayOptions[] = [];
  let left = GAP;
  let maxHeight = 0;
  for (const filePath of filePaths) {
    const { width, height } = await sharp(filePath).metadata();
    layers.push(
      { input: { text: createCaption(filePath) }, left, top: 8 },
      { input: filePath, left, top: CAPTION_HEIGHT },
    );
    left += width + GAP;
    maxHeight = Math.max(maxHeight, height);
  }

  await sharp({
    create: {
      width: left,
      height: CAPTION_HEIGHT + maxHeight + GAP,
      channels: 3,
      background: BACKGROUND_COLOR,
    },
  })
    .composite(layers)
    .toFile(outputPath);
}

function createCaption(filePath: string): CreateText {
  const { dir, name } = path.parse(filePath);
  return {
    text: `${path.basename(dir)}/${name}`,
    font: 'Commissioner Medium 13',
    fontfile: 'assets/fonts/Commissioner-Medium.ttf',
    rgba: true,
  };
}
