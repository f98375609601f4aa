import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles, RADII, type InkName } from '../../theme';
import { AppText, Column } from '../atoms';

interface InsetPanelProps {
  title?: string;
  titleColor?: InkName;
  children: ReactNode;
}

export function InsetPanel({
  title,
  titleColor = 'heading',
  children,
}: InsetPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={6} style={styles.panel}>
      {title !== undefined && (
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    padding: 12,
    borderRadius: RADII.inset,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
