/** Never claims certainty, because a simulation cannot establish it. */
export function describeChance(successRate: number): string {
  if (successRate > 0.99) {
    return 'Over 99%';
  }
  if (successRate < 0.01) {
    return 'Under 1%';
  }
  // Rounds down, so that 89.6% does not read as 9 in 10.
  return `${Math.floor(successRate * 100 + 1e-9)}%`;
}

/** Completes a sentence such as "Your money lasts to 100 …". */
export function describeFrequency(successRate: number): string {
  const tenthCount = Math.round(successRate * 10);
  if (successRate >= 0.95) {
    return 'in almost every market';
  }
  if (tenthCount === 0) {
    return 'in hardly any markets';
  }
  const qualifier = tenthCount === 9 && successRate < 0.9 ? 'nearly' : 'about';
  return `in ${qualifier} ${tenthCount} in 10 markets`;
}
