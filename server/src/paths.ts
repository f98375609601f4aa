import { join } from 'node:path';

// This module runs from server/src in development and from server/dist in production.
const SERVER_DIRECTORY = join(import.meta.dirname, '..');

export const REPOSITORY_DIRECTORY = join(SERVER_DIRECTORY, '..');
export const MIGRATIONS_DIRECTORY = join(SERVER_DIRECTORY, 'migrations');
export const CONTENT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'content');
