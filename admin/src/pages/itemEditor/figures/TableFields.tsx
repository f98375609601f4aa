import type { ReactElement } from 'react';
import { ActionButton, GlyphButton } from '../../../components/buttons';
import { GroupProblems } from '../../../forms/FieldProblems';
import { TextControl } from '../../../forms/textControls';
import { useField } from '../../../forms/useField';

export function TableFields({ name }: { name: string }): ReactElement {
  const [columns = [], setColumns] = useField<string[] | undefined>(`${name}.columns`);
  const [rows = [], setRows] = useField<string[][] | undefined>(`${name}.rows`);

  function resizeRows(resize: (cells: string[]) => string[]): void {
    setColumns(resize(columns));
    setRows(rows.map(resize));
  }

  return (
    <div className="inset stack compact">
      <div
        className="cell-grid"
        style={{ gridTemplateColumns: `repeat(${columns.length}, 1fr) auto` }}
      >
        {columns.map((_heading, index) => (
          <TextControl
            key={index}
            name={`${name}.columns.${index}`}
            label={`Heading ${index + 1}`}
            rows={1}
          />
        ))}
        <span />
        {rows.flatMap((cells, rowIndex) => [
          ...cells.map((_cell, index) => (
            <TextControl
              key={`${rowIndex}.${index}`}
              name={`${name}.rows.${rowIndex}.${index}`}
              label={`Row ${rowIndex + 1}, column ${index + 1}`}
              rows={1}
              isLabelHidden
            />
          )),
          <GlyphButton
            key={rowIndex}
            icon="trash"
            label={`Remove row ${rowIndex + 1}`}
            onClick={() => setRows(rows.toSpliced(rowIndex, 1))}
          />,
        ])}
      </div>
      <GroupProblems name={`${name}.columns`} />
      <GroupProblems name={`${name}.rows`} />
      <div className="row wrap">
        <ActionButton
          variant="link"
          icon="plus"
          onClick={() => setRows([...rows, columns.map(() => '')])}
        >
          Add row
        </ActionButton>
        <ActionButton
          variant="link"
          icon="plus"
          onClick={() => resizeRows((cells) => [...cells, ''])}
        >
          Add column
        </ActionButton>
        {columns.length > 2 && (
          <ActionButton
            variant="link"
            icon="minus"
            onClick={() => resizeRows((cells) => cells.slice(0, -1))}
          >
            Remove last column
          </ActionButton>
        )}
      </div>
    </div>
  );
}
