import type { SeedBuilder } from './seed-builder';

const DAY_CLOSES: [dayOffset: number, mood: number, note: string][] = [
  [-1, 4, 'Library, then a long walk home by the canal. Found three flats for the Lisbon trip.'],
  [-2, 5, 'The studio loved the logo drafts. Celebrated with far too much ramen.'],
  [-3, 3, 'Emails, mostly. Read in the bath.'],
  [-4, 2, 'Slept badly and it showed. Let the hallway go, which helped.'],
  [-6, 4, 'Farmers market in the frost. Soup for the whole week.'],
  [-7, 5, 'A slow day with nowhere to be. Drew for two hours.'],
  [-9, 4, ''],
  [-11, 3, 'Rain all day. Backed up the laptop and felt very grown up.'],
  [-14, 5, 'Everyone at one table for once. Dad told the ferry story again.'],
  [-16, 4, 'Coffee with Jun at the new café by the bridge.'],
  [-19, 2, 'Too many small things. No newsletter; I would rather draw.'],
  [-22, 1, 'Full of a cold. Stayed in bed and missed my reading.'],
  [-23, 2, ''],
  [-27, 4, 'First ten kilometres without stopping.'],
  [-31, 3, 'Tax return filed. Never again, until next quarter.'],
  [-36, 5, 'The Porto prints came back, and they are better than the trip looked on my phone.'],
  [-41, 4, 'Keeping the old camera after all.'],
  [-48, 3, ''],
  [-55, 4, 'Quoted the bakery properly and they said yes straight away.'],
  [-63, 2, 'Dark by five. Need a lamp for the desk.'],
  [-74, 4, 'Birthday dinner planned. Mum suspects nothing.'],
];

export function seedDayCloses(seed: SeedBuilder): void {
  for (const [dayOffset, mood, note] of [...DAY_CLOSES].reverse()) {
    const date = seed.getDate(dayOffset);
    const closedAt = seed.getTimestamp(dayOffset, '21:40');
    // With the date as its key, the row gets the id that getDayCloseId derives.
    seed.addEntity('dayClose', date, {
      date,
      mood,
      note,
      closedAt,
      createdAt: closedAt,
      updatedAt: closedAt,
    });
  }
}
