import type { GradedRun } from '@droplight/core/contract/scenarios';
import { sumBy } from '@droplight/core/rules/collections';
import { PASS_THRESHOLD_PCT } from '@droplight/core/rules/marking';
import { RUBRIC_WEIGHTS } from '@droplight/core/rules/rubric';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Column,
  Icon,
  IconTile,
  ProgressBar,
  Touchable,
} from '../../../../components/atoms';
import { InsetPanel } from '../../../../components/molecules';
import type { RubricPartInfo } from '../../rubricParts';
import { LedgerRow } from './LedgerRow';

/** One rubric part, which expands into its ledger lines. */
export function RubricRow({ run, info }: { run: GradedRun; info: RubricPartInfo }): ReactElement {
  const { part, label, icon } = info;
  const [isExpanded, setIsExpanded] = useState(false);
  const percent = run.rubric[part];
  const lines = run.ledger.filter((line) => line.part === part);
  const pointsText = `${sumBy(lines, ({ points }) => points)} of ${RUBRIC_WEIGHTS[part]}`;

  return (
    <Column gap={6}>
      <Touchable
        aria-label={`${label} ${percent}%, ${pointsText} points`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <IconTile icon={icon} tone="neutral" />
        <Column isFlexible gap={6}>
          <AppText variant="strong" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
          <ProgressBar
            percent={percent}
            height={6}
            color={percent >= PASS_THRESHOLD_PCT ? 'accent' : 'danger'}
          />
        </Column>
        <Column align="flex-end" style={styles.score}>
          <AppText variant="strong" isTabular maxFontSizeMultiplier={1.3}>{`${percent}%`}</AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {pointsText}
          </AppText>
        </Column>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={16} color="muted" />
      </Touchable>
      {isExpanded && (
        <InsetPanel>
          <Column gap={10}>
            {lines.map((line, index) => (
              <LedgerRow key={index} line={line} />
            ))}
          </Column>
        </InsetPanel>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  score: { minWidth: 54 },
});
