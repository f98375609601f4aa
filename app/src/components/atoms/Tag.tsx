import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, useAppTheme, type ToneName } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';

interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

/** Place it in a `Row`: in a column it stretches to the full width. */
export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { tint } = useAppTheme().tones[tone];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="tag" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: RADII.tag, paddingVertical: 4, paddingHorizontal: 8, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
