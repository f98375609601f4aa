import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../paths.ts';

const GRADER_DATA_DIRECTORY = join(REPOSITORY_DIRECTORY, 'server', 'grader-data');

export const TRAINING_SET_PATH = join(GRADER_DATA_DIRECTORY, 'training.jsonl');
export const HELD_OUT_SET_PATH = join(GRADER_DATA_DIRECTORY, 'held-out.jsonl');
export const WEIGHTS_DIRECTORY = join(GRADER_DATA_DIRECTORY, 'weights');
