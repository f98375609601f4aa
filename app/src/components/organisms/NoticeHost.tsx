import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { createThemedStyles, HAS_NATIVE_DRIVER, MIN_TOUCH_TARGET, RADII } from '../../theme';
import { AppText } from '../atoms';

interface Notice {
  kind: 'success' | 'error' | 'info';
  message: string;
}

const VISIBLE_DURATION_MS = { success: 3000, info: 4000, error: 6000 };

const NoticeContext = createContext<((notice: Notice) => void) | null>(null);

/** Returns a function that shows a notice, replacing the current one. */
export function useNotice(): (notice: Notice) => void {
  const showNotice = useContext(NoticeContext);
  if (!showNotice) throw new Error('useNotice requires a NoticeHost ancestor');
  return showNotice;
}

function NoticeBanner({
  notice,
  onChange,
}: {
  notice: Notice;
  onChange: (notice: null) => void;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.message);
    const animation = Animated.sequence([
      Animated.timing(opacity, {
        toValue: 1,
        duration: isMotionReduced ? 0 : 350,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
      Animated.timing(opacity, {
        toValue: 0,
        duration: isMotionReduced ? 0 : 300,
        delay: VISIBLE_DURATION_MS[notice.kind],
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    ]);
    animation.start(({ finished }) => {
      if (finished) onChange(null);
    });
    return () => animation.stop();
  }, [isMotionReduced, notice, onChange, opacity]);

  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [-100, 0],
  });
  return (
    <Animated.View
      role="alert"
      style={[
        styles.banner,
        styles[notice.kind],
        { top: insets.top + 6, opacity, transform: [{ translateY }] },
      ]}
    >
      <AppText variant="strong" color="white" align="center">
        {notice.message}
      </AppText>
    </Animated.View>
  );
}

export function NoticeHost({ children }: { children: ReactNode }): ReactElement {
  const [notice, setNotice] = useState<Notice | null>(null);
  return (
    <NoticeContext value={setNotice}>
      {children}
      {notice && <NoticeBanner notice={notice} onChange={setNotice} />}
    </NoticeContext>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: {
    position: 'absolute',
    // Leaves the header's Back and action buttons visible.
    left: MIN_TOUCH_TARGET + 4,
    right: MIN_TOUCH_TARGET + 4,
    padding: 12,
    borderRadius: RADII.card,
    boxShadow: shadows.notice,
    pointerEvents: 'none',
  },
  success: { backgroundColor: colors.successFill },
  error: { backgroundColor: colors.dangerFill },
  info: { backgroundColor: colors.infoNotice },
}));
