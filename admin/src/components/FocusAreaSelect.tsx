import type { ComponentProps, ReactElement } from 'react';
import { useAreasQuery } from '../api/queries';

interface FocusAreaSelectProps extends ComponentProps<'select'> {
  /** The label of the empty value. */
  emptyLabel: string;
  /** Adds an option for each whole area. */
  hasWholeAreas?: boolean;
}

export function FocusAreaSelect({
  emptyLabel,
  hasWholeAreas,
  ...selectProps
}: FocusAreaSelectProps): ReactElement {
  const areas = useAreasQuery().data?.areas ?? [];
  return (
    <select {...selectProps}>
      <option value="">{emptyLabel}</option>
      {areas.map((area) => (
        <optgroup key={area.code} label={area.name}>
          {hasWholeAreas && <option value={area.code}>All of {area.code}</option>}
          {area.focusAreas.map(({ code, name }) => (
            <option key={code} value={code}>
              {code} {name}
            </option>
          ))}
        </optgroup>
      ))}
    </select>
  );
}
