import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, useAppTheme, type ToneName } from '../../theme';
import { AppText, Column, Icon, Row, type IconName } from '../atoms';

interface MessageStripProps {
  message: string;
  tone?: ToneName;
  icon?: IconName;
  /** Optional actions below the message. */
  children?: ReactNode;
}

export function MessageStrip({
  message,
  tone = 'info',
  icon = 'info',
  children,
}: MessageStripProps): ReactElement {
  const { tint } = useAppTheme().tones[tone];
  return (
    <Column aria-live="polite" gap={8} style={[styles.strip, { backgroundColor: tint }]}>
      <Row gap={8} align="flex-start">
        <Icon name={icon} size={18} color={tone} />
        <AppText variant="captionStrong" color={tone} isFlexible>
          {message}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ strip: { padding: 12, borderRadius: RADII.inset } });
