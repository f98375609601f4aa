import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column } from '../../../components/atoms';
import { useAppTheme, type ToneName } from '../../../theme';

export function StepNumber({ index, tone }: { index: number; tone: ToneName }): ReactElement {
  const { tint } = useAppTheme().tones[tone];
  return (
    <Column align="center" justify="center" style={[styles.disc, { backgroundColor: tint }]}>
      <AppText variant="captionStrong" color={tone} maxFontSizeMultiplier={1.3}>
        {index + 1}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ disc: { width: 28, height: 28, borderRadius: 14 } });
