import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, useAppTheme, type ToneName } from '../../theme';
import { AppText, Column, Icon, Row, Touchable, type IconName } from '../atoms';

export type ChoiceState = 'idle' | 'selected' | 'correct' | 'wrong';

interface ChoiceRowProps {
  label: string;
  /** Shown in the leading disc. */
  marker: { text: string } | { icon: IconName };
  state: ChoiceState;
  isChecked: boolean;
  /** Omit it to make the row read-only. */
  onPress?: () => void;
  detail?: string;
  accessibleLabel?: string;
  isStruck?: boolean;
  trailing?: ReactNode;
}

const DISC_TONES: Record<ChoiceState, ToneName> = {
  idle: 'neutral',
  selected: 'strong',
  correct: 'success',
  wrong: 'danger',
};

/** A radio row with a leading disc. */
export function ChoiceRow({
  label,
  marker,
  state,
  isChecked,
  onPress,
  detail,
  accessibleLabel,
  isStruck,
  trailing,
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const discTone = DISC_TONES[state];
  const { ink, tint } = useAppTheme().tones[discTone];
  const isMarked = state === 'correct' || state === 'wrong';

  return (
    <Row style={[styles.row, styles[state]]}>
      <Touchable
        role="radio"
        aria-checked={isChecked}
        aria-label={accessibleLabel}
        disabled={!onPress}
        onPress={onPress}
        style={[styles.choice, !trailing && styles.withoutTrailing]}
      >
        <View style={[styles.disc, { backgroundColor: tint, borderColor: isMarked ? ink : tint }]}>
          {'icon' in marker ? (
            <Icon name={marker.icon} size={16} color={discTone} />
          ) : (
            <AppText variant="captionStrong" color={discTone} maxFontSizeMultiplier={1.3}>
              {marker.text}
            </AppText>
          )}
        </View>
        <Column isFlexible>
          <AppText
            variant="option"
            color={isStruck ? 'muted' : 'heading'}
            style={isStruck && styles.struck}
          >
            {label}
          </AppText>
          {detail !== undefined && (
            <AppText variant={isMarked ? 'tag' : 'caption'} color={isMarked ? discTone : 'body'}>
              {detail}
            </AppText>
          )}
        </Column>
        {isMarked && <Icon name={state === 'correct' ? 'check' : 'close'} color={discTone} />}
      </Touchable>
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { borderRadius: RADII.button, borderWidth: 1.5 },
  idle: { borderColor: colors.hairline, backgroundColor: colors.card },
  selected: { borderColor: colors.accent, backgroundColor: tones.selected.tint },
  correct: { borderColor: tones.success.ink, backgroundColor: tones.success.tint },
  wrong: { borderColor: tones.danger.ink, backgroundColor: tones.danger.tint },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 10,
    paddingLeft: 12,
  },
  withoutTrailing: { paddingRight: 12 },
  disc: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  struck: { textDecorationLine: 'line-through' },
}));
