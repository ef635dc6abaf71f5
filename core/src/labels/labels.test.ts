import { labelAddress, labelSheet, readLabel } from '.';

const id = '6f1c2a54-93d7-4b0e-8a35-c1e7d20b9f46';

test.each([
  'https://cart.example',
  'http://192.168.1.20:3000/',
  'https://example.com/cart',
])('a label made for %s reads back', (publicUrl) => {
  expect(readLabel(labelAddress(publicUrl, id))).toBe(id);
});

test.each([
  '',
  id,
  'WIFI:S:cart;;',
  'https://cart.example/app/equipment/new',
  `https://cart.example/app/stock/${id}`,
])('"%s" is not a label', (text) => {
  expect(readLabel(text)).toBeNull();
});

test('a sheet has a code for each machine, and names stay text', () => {
  const machines = ['<b>x</b>', '=1+1', 'Grinder'].map((name) => ({
    id,
    name,
    serial: null,
    location: null,
  }));
  const sheet = labelSheet(machines, {
    name: 'Cart',
    publicUrl: 'https://cart.example',
  });
  expect(sheet.match(/<svg/g)).toHaveLength(3);
  expect(sheet).toContain('=1+1');
  expect(sheet).not.toContain('<b>x</b>');
});
