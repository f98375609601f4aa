import type { FieldChange } from '@droplight/core/authoring/compareDrafts';
import type { ReactElement } from 'react';

export function ChangeList({ changes }: { changes: readonly FieldChange[] }): ReactElement | null {
  if (changes.length === 0) return null;
  return (
    <dl className="changes">
      {changes.map(({ label, before, after }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>
            {before && <del>{before}</del>} {after && <ins>{after}</ins>}
          </dd>
        </div>
      ))}
    </dl>
  );
}
