import type { FigureOfKind } from '@droplight/core/contract/figures';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type FlexStyle } from 'react-native';
import { createThemedStyles, RADII } from '../../../theme';
import { Row } from '../../atoms';
import { FigureText } from './FigureText';

const CHARACTER_WIDTH = 7.6;
const CELL_PADDING = 5;

function measureLongest(texts: string[]): number {
  return Math.max(3, ...texts.map((text) => text.length)) * CHARACTER_WIDTH + 2 * CELL_PADDING;
}

/** Each column fits its longest word, and spare width goes mostly to columns that would wrap. */
function calculateColumnStyles(
  { columns, rows }: FigureOfKind<'table'>,
  textScale: number,
): FlexStyle[] {
  return columns.map((_, columnIndex) => {
    const cells = [columns, ...rows].map((row) => row[columnIndex] ?? '');
    const wordWidth = measureLongest(cells.flatMap((cell) => cell.split(' ')));
    return {
      width: wordWidth * textScale,
      flexGrow: measureLongest(cells) - wordWidth + CELL_PADDING,
    };
  });
}

export function TableFigure({
  figure,
  zoom,
}: {
  figure: FigureOfKind<'table'>;
  zoom: number;
}): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnStyles = calculateColumnStyles(figure, zoom * fontScale);

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      style={styles.table}
      contentContainerStyle={styles.content}
    >
      <View style={styles.content}>
        {[figure.columns, ...figure.rows].map((cells, rowIndex) => (
          <Row key={rowIndex} style={rowIndex === 0 ? styles.headerRow : styles.bodyRow}>
            {cells.map((cell, columnIndex) => (
              <FigureText
                key={columnIndex}
                zoom={zoom}
                variant={rowIndex === 0 || columnIndex === 0 ? 'captionStrong' : 'caption'}
                color="heading"
                align={columnIndex === 0 ? undefined : 'center'}
                style={[styles.cell, columnStyles[columnIndex]]}
              >
                {cell}
              </FigureText>
            ))}
          </Row>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { borderRadius: RADII.inset, borderWidth: 1, borderColor: colors.hairline },
  content: { flexGrow: 1 },
  headerRow: { paddingHorizontal: 3, backgroundColor: colors.inset },
  bodyRow: { paddingHorizontal: 3, borderTopWidth: 1, borderColor: colors.hairline },
  cell: { paddingVertical: 7, paddingHorizontal: CELL_PADDING },
}));
