// PLACEHOLDER
export function ScenarioListScreen(): null {
  return null;
}
