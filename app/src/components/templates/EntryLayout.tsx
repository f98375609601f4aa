import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { CONTENT_COLUMN, createThemedStyles, MIN_TOUCH_TARGET, RADII } from '../../theme';
import { AppText, Column, IconButton, NightBackdrop, Row } from '../atoms';
import { BottomBar } from '../molecules';
import { OrbitArtwork } from './OrbitArtwork';

interface EntryLayoutProps {
  title: string;
  subtitle: ReactNode;
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

const MIN_SHEET_HEIGHT = 600;
const MIN_ARTWORK_SIZE = 100;
const MAX_ARTWORK_SIZE = 230;

/** A sheet on the dark backdrop. The artwork gives way to the keyboard and to short screens. */
export function EntryLayout({
  title,
  subtitle,
  onBack,
  footer,
  children,
}: EntryLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const artworkSize = Math.min(
    useWindowDimensions().height - insets.top - MIN_SHEET_HEIGHT,
    MAX_ARTWORK_SIZE,
  );

  return (
    <Column isFlexible>
      <NightBackdrop />
      <Column align="center" style={[styles.artwork, { marginTop: insets.top }]}>
        {!isKeyboardVisible && artworkSize >= MIN_ARTWORK_SIZE && (
          <OrbitArtwork size={artworkSize} />
        )}
      </Column>
      <View style={[styles.sheet, !footer && { paddingBottom: insets.bottom }]}>
        <Row style={styles.heading}>
          <View style={styles.slot}>
            {onBack && <IconButton icon="chevronLeft" label="Back" onPress={onBack} />}
          </View>
          <AppText
            role="heading"
            variant="display"
            align="center"
            maxFontSizeMultiplier={1.3}
            isFlexible
          >
            {title}
          </AppText>
          <View style={styles.slot} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText align="center">{subtitle}</AppText>
          {children}
        </ScrollView>
        {footer && <BottomBar>{footer}</BottomBar>}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  artwork: { paddingVertical: 8 },
  sheet: {
    ...CONTENT_COLUMN,
    flex: 1,
    borderTopLeftRadius: RADII.entrySheet,
    borderTopRightRadius: RADII.entrySheet,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  heading: { paddingTop: 18, paddingHorizontal: 10, minHeight: 66 },
  slot: { width: MIN_TOUCH_TARGET },
  content: { paddingHorizontal: 24, paddingBottom: 24, gap: 16 },
}));
