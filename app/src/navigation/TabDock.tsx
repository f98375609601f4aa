import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { AppText, Icon, Row, Touchable, type IconName } from '../components/atoms';
import { useTabDockOffset } from '../components/templates';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { BRAND_COLORS, createThemedStyles, RADII, TAB_DOCK } from '../theme';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Tests: 'clipboard',
  Cards: 'cards',
  Diagnose: 'wrench',
  Challenge: 'trophy',
};

const TRANSITION_DURATION_MS = 200;
const ACTIVE_WIDTH_RATIO = 2.2;

interface DockTabProps {
  name: keyof TabRoutes;
  isActive: boolean;
  onPress: () => void;
}

function DockTab({ name, isActive, onPress }: DockTabProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(Number(isActive)));

  useEffect(() => {
    const duration = isMotionReduced ? 0 : TRANSITION_DURATION_MS;
    Animated.timing(progress, {
      toValue: Number(isActive),
      duration,
      useNativeDriver: false,
    }).start();
  }, [isActive, isMotionReduced, progress]);

  const flexGrow = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [1, ACTIVE_WIDTH_RATIO],
  });
  const backgroundColor = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [BRAND_COLORS.onDarkSurface, BRAND_COLORS.lime],
  });
  return (
    <Animated.View style={[styles.pill, { flexGrow, backgroundColor }]}>
      <Touchable
        role="tab"
        aria-label={name}
        aria-selected={isActive}
        onPress={onPress}
        hitSlop={2}
        style={styles.tab}
      >
        <Icon name={TAB_ICONS[name]} color={isActive ? 'navy' : 'onDarkMuted'} />
        {isActive && (
          <AppText variant="tag" color="navy" numberOfLines={1} allowFontScaling={false}>
            {name}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
}

export function TabDock({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const bottom = useTabDockOffset();
  return (
    <View style={[styles.anchor, { bottom }]}>
      <Row role="tablist" gap={4} style={styles.dock}>
        {state.routes.map((route, index) => (
          <DockTab
            key={route.key}
            name={route.name as keyof TabRoutes}
            isActive={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  anchor: {
    position: 'absolute',
    left: TAB_DOCK.sideMargin,
    right: TAB_DOCK.sideMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  dock: {
    width: '100%',
    maxWidth: 420,
    height: TAB_DOCK.height,
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.hero,
    boxShadow: shadows.tabDock,
  },
  pill: { flexBasis: 0, borderRadius: RADII.pill, overflow: 'hidden' },
  tab: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
}));
