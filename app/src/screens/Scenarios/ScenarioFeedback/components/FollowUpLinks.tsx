import type { RepairOrder } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../../components/molecules';
import { useFocusArea } from '../../../../hooks/useAreas';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useTestLauncher } from '../../../shared/tests/useTestLauncher';

export function FollowUpLinks({ scenario }: { scenario: RepairOrder }): ReactElement {
  const { id: scenarioId, areaCode, focusAreaId } = scenario;
  const navigation = useStackNavigation();
  const { startPractice } = useTestLauncher();
  const focusArea = useFocusArea(focusAreaId);
  return (
    <>
      <MenuRow
        icon={areaCode}
        tone={areaCode}
        title="Practice this focus area"
        detail={focusArea && `${areaCode} · ${focusArea.name}`}
        onPress={() => startPractice(areaCode, { type: 'focus_area', focusAreaId })}
      />
      <MenuRow
        icon="cards"
        tone={areaCode}
        title="Study its flashcards"
        onPress={() => navigation.navigate('FlashcardDeck', { areaCode, focusAreaId })}
      />
      <MenuRow
        icon="refresh"
        title="Work this case again"
        onPress={() => navigation.popTo('ScenarioBriefing', { scenarioId })}
      />
    </>
  );
}
