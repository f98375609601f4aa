import type { ReactElement, ReactNode } from 'react';
import { AppText, Column, Icon, Row } from '../atoms';

interface FieldFrameProps {
  label: string;
  error?: string | null;
  hint?: string;
  children: ReactNode;
}

export function InlineError({ message }: { message: string }): ReactElement {
  return (
    <Row role="alert" aria-live="polite" gap={6} align="flex-start">
      <Icon name="alert" size={17} color="danger" />
      <AppText variant="captionStrong" color="danger" isFlexible>
        {message}
      </AppText>
    </Row>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps): ReactElement {
  return (
    <Column gap={6}>
      <AppText variant="captionStrong">{label}</AppText>
      {children}
      {error ? (
        <InlineError message={error} />
      ) : (
        hint !== undefined && <AppText variant="caption">{hint}</AppText>
      )}
    </Column>
  );
}
