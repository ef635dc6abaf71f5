import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { MemberClient } from '../backend/src/client/api-client';
import { expect, expectAccessible, test } from './support/fixtures';
import { choosePhotos, colourOf, plainPhoto } from './support/photos';

async function storedPhotos(owner: MemberClient, id: string) {
  const photos = await owner.list<{ storageKey: string }>(
    `/photos?ownerType=document&ownerId=${id}`,
  );
  return Promise.all(
    photos.map(async ({ storageKey }) =>
      Buffer.from(
        await (await owner.send('GET', `/photos/${storageKey}`)).arrayBuffer(),
      ),
    ),
  );
}

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('photos are shrunk, reordered and deleted, and a failed one survives a reload', async ({
  cart: { owner },
  open,
}) => {
  const { id } = await owner.post('/documents', { title: 'Permit' });
  const colours = async () =>
    Promise.all((await storedPhotos(owner, id)).map(colourOf));
  const page = await open(owner, `documents/edit/${id}`);

  await choosePhotos(page, Buffer.from('not a photo'));
  await expect(page.getByText(/could not be opened as a photo/)).toBeVisible();

  await page.route('**/photos', (route) => route.abort());
  await choosePhotos(page, await plainPhoto('red', 3000, 4000));
  await expect(button(page, 'New photo, Not sent')).toBeVisible();
  await page.reload();
  await button(page, 'New photo, Not sent').click();
  await page.unroute('**/photos');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Retry' })
    .last()
    .click();
  await expect(button(page, 'Photo 1')).toBeVisible();
  expect(
    await sharp((await storedPhotos(owner, id))[0]).metadata(),
  ).toMatchObject({ width: 1500, height: 2000 });

  await choosePhotos(page, await plainPhoto('green'), await plainPhoto('blue'));
  await button(page, 'Photo 3').click();
  await button(page, 'Make cover').click();
  await expect(page.getByText('1 of 3')).toBeVisible();
  expect(await colours()).toEqual(['blue', 'red', 'green']);
  await expectAccessible(page);

  await button(page, 'Move later').click();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await button(page, 'Delete').click();
  await button(page, 'Delete photo').click();
  await expect(page.getByText('2 of 10')).toBeVisible();
  expect(await colours()).toEqual(['blue', 'green']);
});

test('the viewer follows swipes, pinches, double taps and keys', async ({
  cart: { owner },
  open,
}) => {
  const { id } = await owner.post('/documents', { title: 'Permit' });
  for (const colour of ['red', 'green', 'blue'] as const) {
    await owner.addPhoto(
      { ownerType: 'document', ownerId: id },
      await plainPhoto(colour),
    );
  }
  const page = await open(owner, `documents/edit/${id}`, { hasTouch: true });
  const input = await page.context().newCDPSession(page);
  /** Each finger moves sideways, from one x to another. */
  async function drag(...fingers: [from: number, to: number][]) {
    for (let step = 0; step <= 10; step++) {
      await input.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers.map(([from, to], id) => ({
          id,
          x: from + ((to - from) * step) / 10,
          y: 420,
        })),
      });
    }
    await input.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }
  const second = page.getByRole('img', { name: 'Images, photo 2 of 3' });

  await button(page, 'Photo 1, Cover').click();
  await page.getByRole('img', { name: 'Images, photo 1 of 3' }).waitFor();
  await drag([340, 60]);
  await expect
    .poll(() => second.boundingBox())
    .toMatchObject({ x: 0, width: 390 });

  await drag([160, 40], [230, 350]);
  await expect
    .poll(async () => (await second.boundingBox())!.width)
    .toBeGreaterThan(600);
  await drag([340, 60]);
  await expect(page.getByText('2 of 3')).toBeVisible();

  await page.mouse.dblclick(195, 420);
  await expect
    .poll(() => second.boundingBox())
    .toMatchObject({ x: 0, width: 390 });
  await page.mouse.dblclick(195, 420);
  await expect.poll(() => second.boundingBox()).toMatchObject({ width: 975 });

  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('3 of 3')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByText('3 of 3')).toBeHidden();
});
