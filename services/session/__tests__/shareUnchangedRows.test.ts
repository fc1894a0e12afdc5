import { shareUnchangedRows } from '../shareUnchangedRows';

const createEntries = (...ids: string[]) =>
  ids.map((id) => ({ item: { id, title: 'Call landlord' } }));

it('keeps the identity of a row that moves', () => {
  const previousRows = createEntries('a', 'b');

  const [row] = shareUnchangedRows(previousRows, createEntries('b'));

  expect(row).toBe(previousRows[1]);
});

it('keeps the identity of an unchanged list', () => {
  const previousRows = createEntries('a', 'b');

  expect(shareUnchangedRows(previousRows, createEntries('a', 'b'))).toBe(previousRows);
});

it('returns the new values of a changed row', () => {
  const nextRows = [{ item: { id: 'a', title: 'Pay rent' } }];

  expect(shareUnchangedRows(createEntries('a'), nextRows)).toEqual(nextRows);
});
