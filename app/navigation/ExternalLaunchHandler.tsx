export function ExternalLaunchHandler(): null {
  return null;
}
