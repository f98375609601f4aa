import type { ScenarioSummary } from '@droplight/core/contract/scenarios';
import { quoteText } from '@droplight/core/rules/gradeWording';
import { isScenarioLocked } from '@droplight/core/rules/scenarioAccess';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Icon, Row, Tag, Touchable } from '../../../../components/atoms';
import { getGradeTone } from '../../../../formatting/scenarios';
import { useScenarioNavigation } from '../../../shared/scenarios/useScenarioNavigation';
import { DifficultyMeter } from '../../components/DifficultyMeter';

export function ScenarioCard({ scenario }: { scenario: ScenarioSummary }): ReactElement {
  const { title, vehicle, complaint, difficulty, bestGrade, openRunId, isDaily } = scenario;
  const { openScenario } = useScenarioNavigation();
  return (
    <Card padding={0}>
      <Touchable onPress={() => openScenario(scenario)} style={styles.content}>
        <Row gap={8}>
          <Column isFlexible gap={2}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption">{vehicle}</AppText>
          </Column>
          <Icon name="chevronRight" size={16} color="muted" />
        </Row>
        <AppText numberOfLines={2}>{quoteText(complaint)}</AppText>
        <Row gap={8} justify="space-between" isWrapping>
          <DifficultyMeter difficulty={difficulty} />
          <Row gap={6} isWrapping style={styles.tags}>
            {isDaily && <Tag label="Today" tone="soft" icon="calendar" />}
            {bestGrade !== null && (
              <Tag label={`Best ${bestGrade}`} tone={getGradeTone(bestGrade)} />
            )}
            {openRunId !== null && <Tag label="Resume" tone="primary" />}
            {isScenarioLocked(scenario) && <Tag label="Locked" tone="warning" icon="lock" />}
          </Row>
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { padding: 16, gap: 10 }, tags: { flexShrink: 1 } });
