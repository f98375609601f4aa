import type { FigureOfKind } from '@droplight/core/contract/figures';
import type { ReactElement } from 'react';
import { createThemedStyles, RADII } from '../../../theme';
import { Column, Row } from '../../atoms';
import { FigureText } from './FigureText';

const MIN_METER_WIDTH = 120;

export function MeterFigure({
  figure,
  zoom,
}: {
  figure: FigureOfKind<'meter'>;
  zoom: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={8} align="stretch" isWrapping>
      {figure.readings.map(({ label, value, unit }, index) => (
        <Column key={index} gap={8} style={[styles.housing, { flexBasis: MIN_METER_WIDTH * zoom }]}>
          <Row align="baseline" justify="flex-end" isWrapping style={styles.display}>
            <FigureText zoom={zoom} variant="display" color="navy" isTabular>
              {value}
            </FigureText>
            <FigureText zoom={zoom} color="navy">
              {unit}
            </FigureText>
          </Row>
          <FigureText zoom={zoom} color="white" align="center">
            {label}
          </FigureText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  housing: { flexGrow: 1, padding: 8, borderRadius: RADII.button, backgroundColor: colors.hero },
  display: {
    columnGap: 6,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: 6,
    backgroundColor: colors.paleLime,
  },
}));
