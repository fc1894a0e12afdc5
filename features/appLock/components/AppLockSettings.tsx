export function AppLockSettings(): null {
  return null;
}
