import JSZip from 'jszip';
import { packArchive } from '../packArchive';

function createArchive(): JSZip {
  return new JSZip().file('first.txt', 'One').file('second.txt', 'Two');
}

it('packs every entry when reporting progress waits for a timer', async () => {
  const reportProgress = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 1));

  const archive = await JSZip.loadAsync(await packArchive(createArchive(), reportProgress));

  expect(await archive.file('second.txt').async('string')).toBe('Two');
});

it('stops when reporting progress rejects', async () => {
  const packing = packArchive(createArchive(), () => Promise.reject(new Error('Stopped')));

  await expect(packing).rejects.toThrow('Stopped');
});
