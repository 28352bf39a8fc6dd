/** The first candidate with the highest score, or null when no score is above zero. */
export function selectBest<Candidate>(
  candidates: readonly Candidate[],
  getScore: (candidate: Candidate) => number,
): Candidate | null {
  let best: Candidate | null = null;
  let bestScore = 0;
  for (const candidate of candidates) {
    const score = getScore(candidate);
    if (score > bestScore) {
      best = candidate;
      bestScore = score;
    }
  }
  return best;
}
