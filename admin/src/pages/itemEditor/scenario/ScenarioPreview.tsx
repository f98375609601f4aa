import { AppText } from '@droplight/app/src/components/atoms';
import { RepairOrderCard } from '@droplight/app/src/screens/Scenarios/components/RepairOrderCard';
import { FindingCard } from '@droplight/app/src/screens/Scenarios/ScenarioRunner/components/FindingCard';
import { AREA_CODES, getAreaCode } from '@droplight/core/rules/areas';
import type { ReactElement } from 'react';
import { useFigureResolver } from '../figures/useFigureResolver';
import { PhoneScreen } from '../PhoneScreen';
import type { ScenarioValues } from './scenarioValues';

/** Shows the finding of the test that is open in the form, or else the repair order. */
export function ScenarioPreview({
  values,
  openTestId,
}: {
  values: ScenarioValues;
  openTestId: string | null;
}): ReactElement {
  const resolveFigure = useFigureResolver();
  const stepIndex = values.steps.findIndex(({ testId }) => testId === openTestId);
  const step = values.steps[stepIndex];
  const areaCode = getAreaCode(values.focusArea || AREA_CODES[0]);
  return (
    <PhoneScreen>
      {step ? (
        <FindingCard
          index={stepIndex}
          step={{ ...step, justification: '', figure: resolveFigure(step.figure) }}
        />
      ) : (
        <>
          <AppText variant="title">{values.title}</AppText>
          <RepairOrderCard order={{ ...values, id: '', focusAreaId: '', areaCode }} />
          <AppText variant="caption" align="center">
            Open a test in the form to preview its finding.
          </AppText>
        </>
      )}
    </PhoneScreen>
  );
}
