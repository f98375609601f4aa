import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { BRAND_COLORS } from '../../theme';

interface OverlayProps {
  label: string;
  placement: 'center' | 'bottom';
  onClose: () => void;
  children: ReactNode;
}

/** A modal over a scrim. It is open while mounted. */
export function Overlay({ label, placement, onClose, children }: OverlayProps): ReactElement {
  const isMotionReduced = useReduceMotion();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, styles[placement]]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: BRAND_COLORS.scrim },
  center: { justifyContent: 'center', paddingHorizontal: 24 },
  bottom: { justifyContent: 'flex-end' },
});
