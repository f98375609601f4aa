// PLACEHOLDER
export function useReminderSchedule(): void {}
