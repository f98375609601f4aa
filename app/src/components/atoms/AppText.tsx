import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  replaceMissingGlyphs,
  TEXT_VARIANTS,
  useInk,
  type InkName,
  type TextVariant,
} from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: InkName;
  align?: 'center' | 'right';
  /** Uses equal-width digits, for timers, scores and ranks. */
  isTabular?: boolean;
  /** Takes the remaining width of a row and wraps within it. */
  isFlexible?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, InkName>> = {
  body: 'body',
  caption: 'muted',
  label: 'muted',
};

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'heading',
  align,
  isTabular,
  isFlexible,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const ink = useInk(color);
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        { color: ink, textAlign: align },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        style,
      ]}
    >
      {typeof children === 'string' ? replaceMissingGlyphs(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
});
