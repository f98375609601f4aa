import type { AreaCode } from '@droplight/core/rules/areas';
import type { ReactElement } from 'react';
import { Column, Row } from '../../../components/atoms';
import { Chip, FieldFrame, InlineError } from '../../../components/molecules';
import { useAreas } from '../../../hooks/useAreas';

interface TargetAreasFieldProps {
  value: AreaCode[];
  error: string | null;
  onChange: (targetAreas: AreaCode[]) => void;
}

export function TargetAreasField({ value, error, onChange }: TargetAreasFieldProps): ReactElement {
  const areas = useAreas();

  function toggleArea(code: AreaCode): void {
    onChange(
      value.includes(code) ? value.filter((selected) => selected !== code) : [...value, code],
    );
  }

  return (
    <FieldFrame label="Tests you are studying for">
      <Column gap={8}>
        {error && <InlineError message={error} />}
        <Row gap={8} isWrapping>
          {areas.map(({ code, name }) => (
            <Chip
              key={code}
              role="checkbox"
              label={`${code} ${name}`}
              dotColor={code}
              isSelected={value.includes(code)}
              onPress={() => toggleArea(code)}
            />
          ))}
        </Row>
      </Column>
    </FieldFrame>
  );
}
