import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText, Row } from '../atoms';
import { FieldFrame } from './FieldFrame';

interface CodeCellsProps {
  value: string;
  length: number;
  isFocused?: boolean;
}

export function CodeCells({ value, length, isFocused }: CodeCellsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap={6} justify="space-between">
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            index < value.length && styles.filled,
            isFocused && index === value.length && styles.active,
          ]}
        >
          <AppText variant="screenTitle" maxFontSizeMultiplier={1.5}>
            {value[index]}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

interface CodeFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  length: number;
  error?: string | null;
}

/** One real input drawn as cells, so that paste and autofill work. The caller normalizes the text. */
export function CodeField({ label, length, error, ...inputProps }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error}>
      <View>
        <CodeCells value={inputProps.value} length={length} isFocused={isFocused} />
        <TextInput
          {...inputProps}
          aria-label={label}
          caretHidden
          autoCorrect={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  cell: {
    flex: 1,
    maxWidth: 52,
    minHeight: 55,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.accent, backgroundColor: tones.selected.tint },
  active: { borderWidth: 2, borderColor: colors.heading },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    fontSize: 16,
    color: colors.transparent,
  },
}));
