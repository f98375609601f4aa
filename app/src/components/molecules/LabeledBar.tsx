import type { ReactElement } from 'react';
import type { InkName } from '../../theme';
import { AppText, Column, ProgressBar, Row } from '../atoms';

interface LabeledBarProps {
  label: string;
  valueText: string;
  percent: number;
  color?: InkName;
  markPercent?: number;
}

export function LabeledBar({ label, valueText, ...barProps }: LabeledBarProps): ReactElement {
  return (
    <Column gap={8}>
      <Row gap={12} align="flex-end">
        <AppText variant="captionStrong" isFlexible>
          {label}
        </AppText>
        <AppText variant="captionStrong" isTabular>
          {valueText}
        </AppText>
      </Row>
      <ProgressBar {...barProps} />
    </Column>
  );
}
