// PLACEHOLDER
export function useAchievementNotices(): void {}
