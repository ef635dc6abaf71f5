import fc from 'fast-check';
import { facts, html, photo, printPage, table } from '.';

test('no text can open a tag or leave an attribute', () => {
  const hostile = fc.string({ unit: fc.constantFrom(...`<>"'&/ ab=`) });
  fc.assert(
    fc.property(hostile, (text) => {
      const { markup } = html`${text}`;
      expect(markup).not.toMatch(/[<>"']/);
      expect(
        markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)),
      ).toBe(text);
    }),
  );
});

test('every part of a page keeps a name as text', () => {
  const name = '</title><i>x</i>"';
  const page = printPage({
    title: name,
    businessName: name,
    subtitle: name,
    body: [
      table({ columns: [{ label: name }], rows: [[name]], total: [name] }),
      facts([[name, name]]),
      photo(new Map([['key', 'data:,']]), 'key', name),
    ],
  });
  expect(page).not.toContain('<i>');
  expect(page.split(html`${name}`.markup)).toHaveLength(11);
});

test('nested markup passes, and absent values leave nothing', () => {
  expect(
    html`<b>${[html`<i>a</i>`, 0, null, false, undefined]}</b>`.markup,
  ).toBe('<b><i>a</i>0</b>');
});
