import type { ReactElement } from 'react';
import { AppText, Column } from '../atoms';

export function PageHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <Column gap={2}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="muted">{subtitle}</AppText>
    </Column>
  );
}
