import type { ReactElement } from 'react';
import { AppText, Column } from '../../../components/atoms';

export function LabeledText({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Column gap={4}>
      <AppText variant="label">{label}</AppText>
      <AppText>{text}</AppText>
    </Column>
  );
}
