import { FREE_CASE_COUNT, FREE_FULL_TESTS_PER_AREA } from '@droplight/core/rules/allowances';
import type { ReactElement } from 'react';
import { AppText, Card, Column, Icon, Row } from '../../../../components/atoms';
import { createThemedStyles } from '../../../../theme';

/** The two value columns have fixed widths. */
const MAX_CELL_FONT_SCALE = 1.25;

interface Benefit {
  label: string;
  /** Omitted if both plans include the benefit in full. */
  freeLimit?: number;
}

const BENEFITS: Benefit[] = [
  { label: 'Full tests per area', freeLimit: FREE_FULL_TESTS_PER_AREA },
  { label: 'Diagnostic cases', freeLimit: FREE_CASE_COUNT },
  { label: 'Daily Diagnosis' },
  { label: 'Warm-ups and flashcards' },
  { label: 'Explanations and weak spots' },
  { label: 'Ranked matches' },
];

function CellContent({ text }: { text: string | null }): ReactElement {
  if (text === null) return <Icon name="check" color="accent" size={18} />;
  return (
    <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
      {text}
    </AppText>
  );
}

function PlanCells({ free, pro }: { free: string | null; pro: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Column align="center" justify="center" style={styles.freeCell}>
        <CellContent text={free} />
      </Column>
      <Column align="center" justify="center" style={styles.proCell}>
        <CellContent text={pro} />
      </Column>
    </>
  );
}

function BenefitRow({ label, freeLimit }: Benefit): ReactElement {
  const styles = useStyles();
  const summary = freeLimit ? `${freeLimit} on Free, unlimited on Pro` : 'included in both plans';
  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${label}: ${summary}`}
      align="stretch"
      style={styles.row}
    >
      <AppText isFlexible style={styles.label}>
        {label}
      </AppText>
      <PlanCells free={freeLimit ? String(freeLimit) : null} pro={freeLimit ? 'Unlimited' : null} />
    </Row>
  );
}

export function PlanComparison(): ReactElement {
  const styles = useStyles();
  return (
    <Card padding={0} gap={0} style={styles.card}>
      <Row align="stretch">
        <AppText role="heading" variant="heading" isFlexible style={styles.label}>
          What you get
        </AppText>
        <PlanCells free="Free" pro="Pro" />
      </Row>
      <Column role="list">
        {BENEFITS.map((benefit) => (
          <BenefitRow key={benefit.label} {...benefit} />
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: { overflow: 'hidden' },
  row: { borderTopWidth: 1, borderColor: colors.hairline },
  label: { paddingVertical: 11, paddingLeft: 16 },
  freeCell: { width: 52 },
  proCell: { width: 84, backgroundColor: tones.selected.tint },
}));
