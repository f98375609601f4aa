import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface DoubleTapGuardProps {
  isEnabled?: boolean;
  children: ReactNode;
}

/** Blocks touches just after mounting: they belong to the control that `children` replaced. */
export function DoubleTapGuard({ isEnabled = true, children }: DoubleTapGuardProps): ReactElement {
  const [isBlocking, setIsBlocking] = useState(isEnabled);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={isBlocking && styles.blocking}>{children}</View>;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
