export function StandInMapView(): null {
  return null;
}
