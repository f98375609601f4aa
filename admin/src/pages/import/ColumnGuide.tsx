import type { ReactElement } from 'react';
import { Panel } from '../../components/Panel';
import { DownloadLinks } from './DownloadLinks';

const COLUMN_NOTES = {
  'Focus area': 'A code such as A5.C, or its name.',
  'Question, A, B, C, D, Explanation': 'Needed on every row.',
  Answer: "A letter, or the option's text.",
  ID: 'A known ID updates that item. Without one, a row is matched by its question and options.',
  'Concept, Card explanation': 'Fill both to make the row a flashcard.',
  Optional:
    'Area, Difficulty, Pool (practice if blank), Format, Topic, Note A to Note D, Takeaway.',
};

export function ColumnGuide(): ReactElement {
  return (
    <Panel title="The columns">
      <dl className="definitions stack compact">
        {Object.entries(COLUMN_NOTES).map(([columns, note]) => (
          <div key={columns}>
            <dt>{columns}</dt>
            <dd>{note}</dd>
          </div>
        ))}
      </dl>
      <DownloadLinks resource="template" />
    </Panel>
  );
}
