import type { ReactNode } from 'react';
import { useAreasQuery } from '../api/queries';

/** The options of a `select`, grouped by area. `hasWholeAreas` adds one for each area itself. */
export function FocusAreaOptions({ hasWholeAreas }: { hasWholeAreas?: boolean }): ReactNode {
  return useAreasQuery().data?.areas.map((area) => (
    <optgroup key={area.code} label={area.name}>
      {hasWholeAreas && <option value={area.code}>All of {area.code}</option>}
      {area.focusAreas.map(({ code, name }) => (
        <option key={code} value={code}>
          {code} {name}
        </option>
      ))}
    </optgroup>
  ));
}
