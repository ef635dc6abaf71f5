import { countOf, createSearch, listNames } from '.';

it('finds every word in any field, ignoring case and accents', () => {
  const search = createSearch(
    [
      { name: 'Crème syrup', make: null },
      { name: 'Grinder', make: 'Mahlkönig' },
    ],
    ({ name, make }) => [name, make],
  );
  expect(search('CREME')).toMatchObject([{ name: 'Crème syrup' }]);
  expect(search(' konig  grind')).toMatchObject([{ name: 'Grinder' }]);
  expect(search('')).toHaveLength(2);
  expect(search('null')).toHaveLength(0);
});

it('words counts and lists', () => {
  expect(countOf(1, 'item')).toBe('1 item');
  expect(countOf(2, 'batch', 'batches')).toBe('2 batches');
  expect(listNames(['A'])).toBe('A');
  expect(listNames(['A', 'B', 'C'])).toBe('A, B and C');
  expect(listNames(['A', 'B', 'C', 'D', 'E'])).toBe('A, B, C and 2 more');
});
