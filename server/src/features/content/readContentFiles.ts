import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { AreaContent } from '@droplight/core/authoring/areaContent';
import {
  blueprintSchema,
  type Blueprint,
  type BlueprintArea,
} from '@droplight/core/authoring/blueprintSchema';
import { authoredFlashcardSchema } from '@droplight/core/authoring/flashcardSchema';
import { authoredQuestionSchema } from '@droplight/core/authoring/questionSchema';
import { authoredScenarioSchema } from '@droplight/core/authoring/scenarioSchema';
import { z } from 'zod';
import { CONTENT_DIRECTORY } from '../../paths.ts';

function listFiles(directory: string, extension: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .sort()
    .map((name) => join(directory, name));
}

function readJsonFile<Value>(path: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid content file ${path}\n${detail}`, { cause: error });
  }
}

export function readBlueprint(): Blueprint {
  return readJsonFile(join(CONTENT_DIRECTORY, 'blueprint.json'), blueprintSchema);
}

export function readAreaContent(area: BlueprintArea): AreaContent {
  const areaDirectory = join(CONTENT_DIRECTORY, area.code.toLowerCase());
  return {
    area,
    questions: listFiles(join(areaDirectory, 'questions'), '.json').flatMap((path) =>
      readJsonFile(path, z.array(authoredQuestionSchema)),
    ),
    flashcards: listFiles(join(areaDirectory, 'cards'), '.json').flatMap((path) =>
      readJsonFile(path, z.array(authoredFlashcardSchema)),
    ),
    scenarios: listFiles(join(areaDirectory, 'cases'), '.json').map((path) =>
      readJsonFile(path, authoredScenarioSchema),
    ),
    drawings: listFiles(join(areaDirectory, 'drawings'), '.svg').map((path) => ({
      id: basename(path, '.svg'),
      svg: readFileSync(path, 'utf8').trim(),
    })),
  };
}

export function readAllContent(): AreaContent[] {
  return readBlueprint().areas.map(readAreaContent);
}
