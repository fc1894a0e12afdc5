/** Applies each preference in turn, unless it would leave no candidate. */
export function narrowCandidates<Candidate>(
  candidates: Candidate[],
  preferences: ((candidate: Candidate) => boolean)[],
): Candidate[] {
  return preferences.reduce(
    (remaining, isPreferred) =>
      remaining.some(isPreferred) ? remaining.filter(isPreferred) : remaining,
    candidates,
  );
}
