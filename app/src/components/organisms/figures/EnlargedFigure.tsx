import type { Figure } from '@droplight/core/contract/figures';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText, Column, IconButton, Row } from '../../atoms';
import { SegmentedSwitch } from '../../molecules';
import { BottomSheet } from '../BottomSheet';
import { FigureGraphic } from './FigureGraphic';

const ZOOM_LEVELS = [
  { value: 1, label: 'Fit' },
  { value: 1.5, label: '1.5×' },
  { value: 2, label: '2×' },
];

export function EnlargedFigure({
  figure,
  onClose,
}: {
  figure: Figure;
  onClose: () => void;
}): ReactElement {
  const [zoom, setZoom] = useState(1.5);
  const [viewportWidth, setViewportWidth] = useState(0);
  const scrollRef = useRef<ScrollView>(null);

  const controls = (
    <Row gap={4}>
      <IconButton
        icon="chevronLeft"
        label="Show the left side"
        onPress={() => scrollRef.current?.scrollTo({ x: 0 })}
      />
      <Column isFlexible>
        <SegmentedSwitch label="Zoom" segments={ZOOM_LEVELS} value={zoom} onChange={setZoom} />
      </Column>
      <IconButton
        icon="chevronRight"
        label="Show the right side"
        onPress={() => scrollRef.current?.scrollToEnd()}
      />
    </Row>
  );
  return (
    <BottomSheet
      title="Figure"
      subtitle={figure.caption}
      icon="expand"
      onClose={onClose}
      footer={controls}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      >
        {viewportWidth > 0 && (
          <View style={{ width: viewportWidth * zoom }}>
            <FigureGraphic figure={figure} zoom={zoom} />
          </View>
        )}
      </ScrollView>
      {figure.kind === 'waveform' && <AppText variant="caption">{figure.alt}</AppText>}
    </BottomSheet>
  );
}
