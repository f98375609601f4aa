import type { AreaCode } from '@droplight/core/rules/areas';
import type { ReactElement } from 'react';
import { AppText, Column, Icon, IconTile, Touchable } from '../../../components/atoms';
import { FieldFrame, InlineError } from '../../../components/molecules';
import { useAreas } from '../../../hooks/useAreas';
import { createThemedStyles, RADII } from '../../../theme';

interface TargetAreasFieldProps {
  value: AreaCode[];
  error: string | null;
  onChange: (targetAreas: AreaCode[]) => void;
}

export function TargetAreasField({ value, error, onChange }: TargetAreasFieldProps): ReactElement {
  const styles = useStyles();
  const areas = useAreas();

  function toggleArea(code: AreaCode): void {
    onChange(
      value.includes(code) ? value.filter((selected) => selected !== code) : [...value, code],
    );
  }

  return (
    <FieldFrame label="Tests you are studying for">
      <Column gap={6}>
        {error && <InlineError message={error} />}
        {areas.map(({ code, name }) => {
          const isSelected = value.includes(code);
          return (
            <Touchable
              key={code}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleArea(code)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <IconTile icon={code} tone={code} size={32} />
              <AppText variant="option" isFlexible>{`${code} ${name}`}</AppText>
              <Icon
                name={isSelected ? 'check' : 'plus'}
                size={18}
                color={isSelected ? 'heading' : 'muted'}
              />
            </Touchable>
          );
        })}
      </Column>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
    paddingLeft: 7,
    paddingRight: 12,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.hairline,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.selected.tint },
}));
