import type { Figure } from '@droplight/core/contract/figures';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, Row } from '../../atoms';
import { EnlargedFigure } from './EnlargedFigure';
import { FigureGraphic } from './FigureGraphic';

/** A figure of any kind, with its caption and an Enlarge button. */
export const FigureView = memo(function FigureView({ figure }: { figure: Figure }): ReactElement {
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <View>
      <FigureGraphic figure={figure} />
      <Row gap={8}>
        <AppText variant="caption" isFlexible>
          {figure.caption}
        </AppText>
        <Button label="Enlarge" variant="link" icon="expand" onPress={() => setIsEnlarged(true)} />
      </Row>
      {isEnlarged && <EnlargedFigure figure={figure} onClose={() => setIsEnlarged(false)} />}
    </View>
  );
});
