import type { BlueprintArea } from './blueprintSchema.ts';
import type { AuthoredFlashcard } from './flashcardSchema.ts';
import type { AuthoredQuestion } from './questionSchema.ts';
import type { AuthoredScenario } from './scenarioSchema.ts';

export interface Drawing {
  id: string;
  svg: string;
}

/** Everything authored for one area. */
export interface AreaContent {
  area: BlueprintArea;
  questions: AuthoredQuestion[];
  flashcards: AuthoredFlashcard[];
  scenarios: AuthoredScenario[];
  drawings: Drawing[];
}
