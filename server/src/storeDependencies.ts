// PLACEHOLDER
export type StoreDependencies = object;
