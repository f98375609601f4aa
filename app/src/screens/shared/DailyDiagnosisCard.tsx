// PLACEHOLDER
export function DailyDiagnosisCard(): null {
  return null;
}
