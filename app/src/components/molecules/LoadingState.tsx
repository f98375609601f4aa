import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useInk } from '../../theme';
import { Card, Column, GhostBlock, Row } from '../atoms';

export function LoadingState({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const spinnerColor = useInk('accent');
  return (
    <Column gap={12}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} aria-hidden>
          <Row gap={12}>
            <GhostBlock width={36} height={36} />
            <GhostBlock width="55%" height={15} />
          </Row>
          <GhostBlock width="95%" />
          <GhostBlock width="70%" />
        </Card>
      ))}
      <ActivityIndicator accessible accessibilityLabel="Loading" color={spinnerColor} />
    </Column>
  );
}
