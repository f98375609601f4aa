import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, Column, NightBackdrop, Touchable } from '../../../components/atoms';
import { OrbitArtwork } from '../../../components/templates';
import type { ScreenProps } from '../../../navigation/routes';
import { BRAND_COLORS, CONTENT_COLUMN } from '../../../theme';

const MAX_ARTWORK_SIZE = 360;
/** The height that the text and buttons need. The artwork takes the rest. */
const RESERVED_HEIGHT = 410;
const MIN_ARTWORK_SIZE = 140;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const artworkSize = Math.max(MIN_ARTWORK_SIZE, Math.min(width, freeHeight, MAX_ARTWORK_SIZE));

  return (
    <Column isFlexible style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <NightBackdrop />
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="title" color="white" align="center">
          Droplight
        </AppText>
        <Column align="center">
          <OrbitArtwork size={artworkSize} />
        </Column>
        <Column gap={10}>
          <AppText role="heading" variant="display" color="white" align="center">
            Know why.{'\n'}
            <Text style={styles.highlight}>Pass the test.</Text>
          </AppText>
          <AppText color="onDarkMuted" align="center">
            Practice tests, flashcards and graded diagnostic cases for ASE A1 through A8.
          </AppText>
        </Column>
        <Column gap={8}>
          <Button
            label="Get started"
            shape="capsule"
            onPress={() => navigation.navigate('EmailEntry', { method: 'code' })}
          />
          <Touchable
            onPress={() => navigation.navigate('EmailEntry', { method: 'password' })}
            style={styles.link}
          >
            <AppText variant="strong" color="white" align="center" style={styles.underlined}>
              I already have an account
            </AppText>
          </Touchable>
          <AppText variant="caption" color="onDarkMuted" align="center">
            Independent. Not endorsed by ASE.
          </AppText>
        </Column>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: 20,
    paddingHorizontal: 30,
  },
  highlight: { color: BRAND_COLORS.limeGlow },
  link: { justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
