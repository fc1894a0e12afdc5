export function AlarmPermissionBanner(): null {
  return null;
}
