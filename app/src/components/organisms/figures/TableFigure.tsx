import type { FigureOfKind } from '@droplight/core/contract/figures';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, RADII } from '../../../theme';
import { Row } from '../../atoms';
import { FigureText } from './FigureText';

const CHARACTER_WIDTH = 7.6;
const CELL_PADDING = 5;

/** Returns, per column, the width that its longest word needs at the default text size. */
function measureColumns({ columns, rows }: FigureOfKind<'table'>): number[] {
  return columns.map((_, columnIndex) => {
    const words = [columns, ...rows].flatMap((row) => (row[columnIndex] ?? '').split(' '));
    return Math.max(3, ...words.map((word) => word.length)) * CHARACTER_WIDTH + 2 * CELL_PADDING;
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
  const columnStyles = measureColumns(figure).map((width) => ({
    width: width * zoom * fontScale,
    flexGrow: width,
  }));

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
