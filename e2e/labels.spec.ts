import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, expectAccessible, test } from './support/fixtures';
import { pdfPicture, pdfText, printToPdf } from './support/pdf';

/** Stands in for the camera with a video of one picture. */
async function filmPicture(picture: string) {
  const image = new Image();
  image.src = picture;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width,
    height: image.height,
  });
  setInterval(() => canvas.getContext('2d')!.drawImage(image, 0, 0), 100);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
}

test('a printed label opens its machine, from the scanner or after signing in', async ({
  cart: { owner, employee },
  server,
  open,
  newDevice,
}) => {
  await owner.post('/equipment', { name: 'Fridge' });
  const { id } = await owner.post('/equipment', {
    name: 'Grinder <b>x</b>',
    serial: 'GR-77',
  });
  const office = await open(owner, 'labels');
  await office.getByRole('checkbox', { name: 'Fridge' }).click();
  await expectAccessible(office);
  await office.getByRole('button', { name: 'Preview 1 label' }).click();
  const pdf = await printToPdf(office);
  expect(pdfText(pdf)).toMatch(/Grinder <b>x<\/b>\s+Serial GR-77/);

  const label = sharp(pdfPicture(pdf)).extract({
    left: 50,
    top: 100,
    width: 420,
    height: 420,
  });
  const pixels = await label.clone().ensureAlpha().raw().toBuffer();
  const address = jsQR(new Uint8ClampedArray(pixels), 420, 420)?.data;
  expect(address).toBe(`${server.url}/app/equipment/${id}`);

  const phone = await newDevice();
  await phone.goto(address!);
  await phone.getByLabel('E-mail').fill(employee.member.email);
  await phone.getByLabel('E-mail').press('Enter');
  const codeBox = phone.getByRole('textbox', { name: /code/i });
  await codeBox.waitFor();
  await codeBox.fill((await server.lastMessage(employee.member.email)).code);
  const machine = phone.getByRole('heading', { name: 'Grinder <b>x</b>' });
  await expect(machine).toBeVisible();

  const elsewhere: string[] = [];
  phone.on('request', (request) => {
    if (/^http/.test(request.url()) && !request.url().startsWith(server.url))
      elsewhere.push(request.url());
  });
  await phone.goto('camera');
  await expect(
    phone.getByRole('button', { name: /Report a fault/ }),
  ).toBeVisible();
  await expect(phone.getByText('Capture a receipt')).toHaveCount(0);
  await phone.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await phone.getByRole('button', { name: /Scan a label/ }).click();
  await expect(phone.getByText('Camera access is off')).toBeVisible();
  await expectAccessible(phone);

  await phone.evaluate(
    filmPicture,
    `data:image/png;base64,${(await label.png().toBuffer()).toString('base64')}`,
  );
  await phone.getByRole('button', { name: 'Try again' }).click();
  await expect(machine).toBeVisible();
  expect(elsewhere).toEqual([]);
});
