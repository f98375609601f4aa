import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '@droplight/server/paths';

export const DEV_ADMIN_DIRECTORY = join(REPOSITORY_DIRECTORY, '.cache/admin');
