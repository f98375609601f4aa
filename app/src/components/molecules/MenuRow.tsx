import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../../theme';
import { AppText, Card, Column, Icon, IconTile, Touchable, type IconName } from '../atoms';

interface MenuRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: ToneName;
  onPress: () => void;
  isDisabled?: boolean;
  trailing?: ReactNode;
}

export function MenuRow({
  icon,
  title,
  detail,
  tone = 'neutral',
  onPress,
  isDisabled,
  trailing,
}: MenuRowProps): ReactElement {
  return (
    <Card padding={0}>
      <Touchable onPress={onPress} disabled={isDisabled} style={styles.row}>
        <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} size={40} />
        <Column isFlexible gap={2}>
          <AppText variant="strong" color={isDisabled ? 'muted' : 'heading'}>
            {title}
          </AppText>
          {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
        </Column>
        {trailing}
        {!isDisabled && <Icon name="chevronRight" size={16} color="muted" />}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
});
