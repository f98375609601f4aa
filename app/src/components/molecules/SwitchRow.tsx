import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { MIN_TOUCH_TARGET, useAppTheme } from '../../theme';
import { AppText, Column, Row } from '../atoms';

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, detail, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Row gap={12} style={styles.row}>
      <Column isFlexible gap={2}>
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
      </Column>
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.controlOutline, true: colors.lime }}
        thumbColor={colors.white}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET },
  // On iOS, Switch defaults to `alignSelf: 'flex-start'`.
  switch: { alignSelf: 'center' },
});
