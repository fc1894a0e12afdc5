/** Wednesday, March 10, 2027, at 10:00 in New York. Daylight saving starts on the 14th. */
export const OPTIONS = {
  referenceTime: '2027-03-10T15:00:00Z',
  timeZone: 'America/New_York',
  locale: 'en-US',
};
