export function CloseDayCard(): null {
  return null;
}
