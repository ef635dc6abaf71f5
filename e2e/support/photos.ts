import type { Page } from '@playwright/test';
import sharp from 'sharp';

const COLOURS = ['red', 'green', 'blue'] as const;
export type Colour = (typeof COLOURS)[number];

/** A photo of one colour, so that a test can tell where it ends up. */
export function plainPhoto(background: Colour, width = 800, height = 600) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export async function colourOf(image: Buffer): Promise<Colour> {
  const means = (await sharp(image).stats()).channels
    .slice(0, 3)
    .map(({ mean }) => mean);
  return COLOURS[means.indexOf(Math.max(...means))];
}

export async function choosePhotos(page: Page, ...images: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: 'Choose from the photo library' })
    .click();
  await (
    await chooser
  ).setFiles(
    images.map((buffer, at) => ({
      name: `${at}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}
