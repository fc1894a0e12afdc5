import { createFileNameAllocator, toSafeBaseName } from '../fileNames';

it.each([
  ['../../notes/today', 'notes today'],
  ['What? A: "b" <c>|*', 'What A b c'],
  ['', 'Untitled'],
  ['...', 'Untitled'],
  ['CON', '_CON'],
  ['Ends with a dot.', 'Ends with a dot'],
  ['Two\nlines', 'Two lines'],
  ['제주 여행', '제주 여행'],
])('names %j as %j', (title, expectedName) => {
  expect(toSafeBaseName(title)).toBe(expectedName);
});

it('shortens a long title to whole characters within 255 bytes', () => {
  expect(toSafeBaseName('🌿'.repeat(100))).toBe('🌿'.repeat(60));
});

it('numbers titles that differ only in case', () => {
  const allocateFileName = createFileNameAllocator();

  const fileNames = ['Trip', 'Trip 2', 'TRIP'].map((title) => allocateFileName(title, 'md'));

  expect(fileNames).toEqual(['Trip.md', 'Trip 2.md', 'TRIP 3.md']);
});
