import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../../theme';
import { AppText, Button, Column, IconTile, type ButtonProps, type IconName } from '../atoms';

interface EmptyStateProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'soft',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap={12} style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} isRound />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      )}
      {action && <Button variant="strong" shape="pill" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 48, paddingHorizontal: 16 },
  action: { marginTop: 4, paddingHorizontal: 24 },
});
