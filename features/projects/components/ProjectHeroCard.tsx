export function ProjectHeroCard(): null {
  return null;
}
