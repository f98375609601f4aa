import type { Accuracy, AreaAccuracy } from '@droplight/core/contract/analysis';
import type { AreaCode } from '@droplight/core/rules/areas';
import { PASS_THRESHOLD_PCT } from '@droplight/core/rules/marking';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  Divider,
  Icon,
  IconTile,
  ProgressBar,
  Row,
  Tag,
  Touchable,
} from '../../../../components/atoms';
import { useArea } from '../../../../hooks/useAreas';
import { useTestLauncher } from '../../../shared/tests/useTestLauncher';

function AccuracySummary({
  title,
  areaCode,
  accuracy,
}: {
  title: string;
  areaCode: AreaCode;
  accuracy: Accuracy;
}): ReactElement {
  const { accuracyPct, attemptCount, correctCount, isWeak } = accuracy;
  return (
    <Column isFlexible gap={6}>
      <AppText variant="strong">{title}</AppText>
      <Row gap={8}>
        <AppText variant="caption" isFlexible>
          {attemptCount === 0 ? 'No answers yet' : `${correctCount} of ${attemptCount} right`}
        </AppText>
        {isWeak && <Tag label="Weak" tone="warning" />}
        {accuracyPct !== null && <AppText variant="strong" isTabular>{`${accuracyPct}%`}</AppText>}
      </Row>
      <ProgressBar
        percent={accuracyPct ?? 0}
        color={areaCode}
        markPercent={accuracyPct === null ? undefined : PASS_THRESHOLD_PCT}
      />
    </Column>
  );
}

interface AreaAccuracyCardProps {
  accuracy: AreaAccuracy;
  isInitiallyExpanded: boolean;
}

export function AreaAccuracyCard({
  accuracy,
  isInitiallyExpanded,
}: AreaAccuracyCardProps): ReactElement {
  const { areaCode, focusAreas } = accuracy;
  const area = useArea(areaCode);
  const { startPractice } = useTestLauncher();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <Card padding={0} gap={0}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <IconTile icon={areaCode} tone={areaCode} size={40} />
        <AccuracySummary
          title={`${areaCode} ${area?.name ?? ''}`}
          areaCode={areaCode}
          accuracy={accuracy}
        />
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={16} color="muted" />
      </Touchable>
      {isExpanded &&
        focusAreas.map(({ focusAreaId, name, ...focusAccuracy }) => (
          <Fragment key={focusAreaId}>
            <Divider />
            <Touchable
              accessibilityHint="Starts a focus test"
              onPress={() => startPractice(areaCode, { type: 'focus_area', focusAreaId })}
              style={styles.row}
            >
              <AccuracySummary title={name} areaCode={areaCode} accuracy={focusAccuracy} />
              <Tag label="Test" tone="soft" icon="play" />
            </Touchable>
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
});
