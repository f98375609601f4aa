import { IconTile } from '@droplight/app/src/components/atoms';
import { getPoolTargets } from '@droplight/core/authoring/poolTargets';
import type { AreaPlan } from '@droplight/core/contract/admin/planning';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { ActionButton } from '../../components/buttons';
import { DataTable } from '../../components/DataTable';
import { Glyph } from '../../components/Glyph';
import { ITEM_SECTIONS } from '../../itemSections';
import { getToneStyle } from '../../styles/theme';

const COLUMNS = {
  'Focus area': 'auto',
  'Per test': 92,
  Exam: 118,
  Practice: 118,
  Cards: 118,
  Cases: 84,
} as const;

function CoverageCell({
  count,
  target,
  to,
}: {
  count: number;
  target: number;
  to: string;
}): ReactElement {
  const isShort = count < target;
  return (
    <td>
      <Link className="coverage" to={to} style={getToneStyle(isShort ? 'warning' : 'success')}>
        <Glyph name={isShort ? 'alert' : 'check'} size={14} />
        {count} of {target}
      </Link>
    </td>
  );
}

function CoverageRow({ focusArea }: { focusArea: AreaPlan['focusAreas'][number] }): ReactElement {
  const { code, name, questionCount, counts } = focusArea;
  const { question, flashcard, scenario } = ITEM_SECTIONS;
  const targets = getPoolTargets(questionCount);
  const filter = `?focusArea=${code}`;
  return (
    <tr>
      <th scope="row">
        <span className="muted">{code}</span> {name}
      </th>
      <td>{questionCount}</td>
      <CoverageCell
        count={counts.exam}
        target={targets.exam}
        to={`${question.path}${filter}&pool=exam`}
      />
      <CoverageCell
        count={counts.practice}
        target={targets.practice}
        to={`${question.path}${filter}&pool=practice`}
      />
      <CoverageCell count={counts.card} target={targets.card} to={flashcard.path + filter} />
      <td>
        <Link className="coverage" to={scenario.path + filter} style={getToneStyle('neutral')}>
          {counts.scenario}
        </Link>
      </td>
    </tr>
  );
}

export function AreaCoverage({
  area,
  onEdit,
}: {
  area: AreaPlan;
  onEdit: () => void;
}): ReactElement {
  return (
    <section className="card flush" aria-label={area.code}>
      <header className="card-heading row">
        <IconTile icon={area.code} tone={area.code} size={44} />
        <div className="grow">
          <h2>
            {area.code} {area.name}
          </h2>
          <p className="caption">
            {area.fullTestLength} questions in {area.timeLimitMin} minutes · {area.blueprintEdition}{' '}
            edition
          </p>
        </div>
        <ActionButton icon="edit" aria-label={`Edit ${area.code}`} onClick={onEdit}>
          Edit
        </ActionButton>
      </header>
      <DataTable columns={COLUMNS}>
        {area.focusAreas.map((focusArea) => (
          <CoverageRow key={focusArea.code} focusArea={focusArea} />
        ))}
      </DataTable>
    </section>
  );
}
