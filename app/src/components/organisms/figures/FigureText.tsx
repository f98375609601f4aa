import type { ReactElement } from 'react';
import { TEXT_VARIANTS } from '../../../theme';
import { AppText, type AppTextProps } from '../../atoms/AppText';

/** Text inside a figure, which grows with the figure's `zoom`. */
export function FigureText({
  zoom,
  variant = 'captionStrong',
  style,
  ...textProps
}: AppTextProps & { zoom: number }): ReactElement {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <AppText
      {...textProps}
      variant={variant}
      style={[{ fontSize: fontSize * zoom, lineHeight: lineHeight * zoom }, style]}
    />
  );
}
