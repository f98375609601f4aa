import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, Touchable } from '../../../../components/atoms';
import { DividedCard } from '../../../../components/molecules/DividedCard';
import { SectionHeading } from '../../../../components/molecules';
import { useAppDispatch } from '../../../../store/hooks';
import { suspectToggled } from '../../../../store/scenarios/scenarioDraftsSlice';

interface SuspectListProps {
  runId: string;
  causes: string[];
  crossedOffCauses: string[];
}

export const SuspectList = memo(function SuspectList({
  runId,
  causes,
  crossedOffCauses,
}: SuspectListProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <>
      <Column gap={2}>
        <SectionHeading title="Suspects" />
        <AppText variant="caption">Tap one to cross it off. This list is not scored.</AppText>
      </Column>
      <DividedCard>
        {causes.map((cause) => {
          const isCrossedOff = crossedOffCauses.includes(cause);
          return (
            <Touchable
              key={cause}
              role="checkbox"
              aria-checked={isCrossedOff}
              aria-label={`Cross off ${cause}`}
              onPress={() => dispatch(suspectToggled({ runId, cause }))}
              style={styles.row}
            >
              <AppText
                variant="option"
                color={isCrossedOff ? 'muted' : 'heading'}
                isFlexible
                style={isCrossedOff && styles.struck}
              >
                {cause}
              </AppText>
              <Icon name={isCrossedOff ? 'undo' : 'strike'} size={18} color="muted" />
            </Touchable>
          );
        })}
      </DividedCard>
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    paddingHorizontal: 16,
  },
  struck: { textDecorationLine: 'line-through' },
});
