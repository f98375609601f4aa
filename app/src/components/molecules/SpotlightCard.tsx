import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../theme';
import { AppText, Column, IconTile, Row, Tag, Touchable, type IconName } from '../atoms';

interface SpotlightCardProps {
  badge: string;
  secondaryBadge?: string;
  title: string;
  subtitle: string;
  icon?: IconName;
  onPress: () => void;
}

/** The dark hero card. The whole card is one button. */
export function SpotlightCard({
  badge,
  secondaryBadge,
  title,
  subtitle,
  icon = 'arrowRight',
  onPress,
}: SpotlightCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Column isFlexible gap={6}>
        <Row gap={6} isWrapping style={styles.badges}>
          <Tag label={badge} tone="primary" />
          {secondaryBadge !== undefined && (
            <View style={styles.secondaryBadge}>
              <AppText variant="tag" color="white" isTabular>
                {secondaryBadge}
              </AppText>
            </View>
          )}
        </Row>
        <AppText variant="largeButton" color="white">
          {title}
        </AppText>
        <AppText variant="caption" color="onDarkMuted">
          {subtitle}
        </AppText>
      </Column>
      <IconTile icon={icon} tone="primary" size={44} isRound />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 20,
    borderRadius: RADII.card,
    backgroundColor: colors.hero,
  },
  badges: { marginBottom: 4 },
  secondaryBadge: {
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderRadius: RADII.tag,
    backgroundColor: colors.onDarkBadge,
  },
}));
