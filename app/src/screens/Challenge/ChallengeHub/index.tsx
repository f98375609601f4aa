// PLACEHOLDER
export function ChallengeHubScreen(): null {
  return null;
}
