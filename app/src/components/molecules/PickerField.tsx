import type { ReactElement } from 'react';
import { createThemedStyles, RADII } from '../../theme';
import { AppText, Icon, IconButton, Row, Touchable, type IconName } from '../atoms';
import { FieldFrame } from './FieldFrame';

interface PickerFieldProps {
  label: string;
  icon: IconName;
  valueText: string;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  icon,
  valueText,
  onPress,
  onClear,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame label={label}>
      <Row style={styles.box}>
        <Touchable aria-label={`${label}: ${valueText}`} onPress={onPress} style={styles.value}>
          <Icon name={icon} color="muted" />
          <AppText variant="option" isFlexible>
            {valueText}
          </AppText>
          {!onClear && <Icon name="chevronDown" size={16} color="muted" />}
        </Touchable>
        {onClear && (
          <IconButton
            icon="close"
            label={`Clear ${label.toLowerCase()}`}
            size={18}
            onPress={onClear}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: RADII.inset,
    backgroundColor: colors.card,
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingHorizontal: 14,
  },
}));
