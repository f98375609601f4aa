import type { AttemptTarget } from '@droplight/core/contract/attempts';
import type { AreaCode } from '@droplight/core/rules/areas';
import { MAX_TARGETED_LENGTH } from '@droplight/core/rules/questionSelection';
import type { ReactElement } from 'react';
import { MenuRow, SectionHeading } from '../../../../components/molecules';
import { BottomSheet } from '../../../../components/organisms';
import { useArea } from '../../../../hooks/useAreas';
import { useGetQuestionHistoryQuery } from '../../../../store/api/testsApi';

interface TargetSheetProps {
  areaCode: AreaCode;
  onPick: (target: AttemptTarget) => void;
  onClose: () => void;
}

export function TargetSheet({ areaCode, onPick, onClose }: TargetSheetProps): ReactElement {
  const area = useArea(areaCode);
  const { data: history } = useGetQuestionHistoryQuery(areaCode);
  const missedCount = history?.missedIds.length ?? 0;
  const savedCount = history?.savedIds.length ?? 0;

  return (
    <BottomSheet
      title={`${areaCode} targeted test`}
      subtitle={`Up to ${MAX_TARGETED_LENGTH} questions. Untimed and free.`}
      icon={areaCode}
      tone={areaCode}
      onClose={onClose}
    >
      <MenuRow
        icon="refresh"
        tone="danger"
        title="Missed questions"
        detail={missedCount > 0 ? `${missedCount} to fix` : 'Nothing to fix'}
        isDisabled={missedCount === 0}
        onPress={() => onPick({ type: 'missed' })}
      />
      <MenuRow
        icon="bookmark"
        tone="soft"
        title="Saved questions"
        detail={savedCount > 0 ? `${savedCount} saved` : 'Tap Save under any explanation'}
        isDisabled={savedCount === 0}
        onPress={() => onPick({ type: 'saved' })}
      />
      <SectionHeading title="By focus area" />
      {area?.focusAreas.map(({ id, name, questionCount }) => (
        <MenuRow
          key={id}
          icon="target"
          tone={areaCode}
          title={name}
          detail={`${questionCount} of the test's ${area.fullTestLength} questions`}
          onPress={() => onPick({ type: 'focus_area', focusAreaId: id })}
        />
      ))}
    </BottomSheet>
  );
}
