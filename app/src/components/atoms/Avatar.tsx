import type { ReactElement } from 'react';
import { createThemedStyles, RADII } from '../../theme';
import { AppText } from './AppText';
import { Column } from './Flex';

const LARGE_SIZE = 64;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

export function Avatar({ name, size = 38 }: { name: string; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.disc, { width: size, height: size }]}
    >
      <AppText
        variant={size >= LARGE_SIZE ? 'display' : 'captionStrong'}
        color="soft"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  disc: {
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.lime,
    backgroundColor: tones.selected.tint,
  },
}));
