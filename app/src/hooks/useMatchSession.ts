// PLACEHOLDER
export function useMatchSession(): void {}
