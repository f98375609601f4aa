import type { TestOption } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { AppText, Column, Row } from '../../../components/atoms';
import { formatMinutes } from '../../../formatting/scenarios';
import type { ToneName } from '../../../theme';
import { TOOLS } from '../tools';
import { StepNumber } from './StepNumber';

interface StepHeadingProps {
  index: number;
  test: TestOption;
  tone: ToneName;
}

export function StepHeading({ index, test, tone }: StepHeadingProps): ReactElement {
  return (
    <Row gap={12} align="flex-start">
      <StepNumber index={index} tone={tone} />
      <Column isFlexible gap={2}>
        <AppText role="heading" variant="strong">
          {test.label}
        </AppText>
        <AppText variant="caption">{`${TOOLS[test.tool].label} · ${formatMinutes(test.minutes)}`}</AppText>
      </Column>
    </Row>
  );
}
