import type { AreaProgress } from '@droplight/core/contract/progress';
import { calculatePercent } from '@droplight/core/rules/marking';
import { calculateCardPoints, CARD_WEIGHT_PCT } from '@droplight/core/rules/readiness';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import {
  AppText,
  Button,
  Column,
  Row,
  ScoreRing,
  type ButtonProps,
} from '../../../../components/atoms';
import { LabeledBar } from '../../../../components/molecules';
import { formatPercent } from '../../../../formatting/percent';
import { useArea } from '../../../../hooks/useAreas';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useTestLauncher } from '../../../shared/tests/useTestLauncher';

function formatBasis(area: AreaProgress): string {
  const { readinessPct, fullTestCount, masteredCardCount, cardCount, scores } = area;
  if (scores.length === 0) return 'Warm up, then take a full test to get your number.';
  if (readinessPct === null) return 'Take a full test to get your number.';
  const cardPoints = calculateCardPoints(masteredCardCount, cardCount);
  const testSource = fullTestCount === 1 ? 'full test' : `last ${fullTestCount} full tests`;
  return `${formatCount(readinessPct - cardPoints, 'point')} from your ${testSource}, plus ${cardPoints} from cards. Cards can add up to ${CARD_WEIGHT_PCT}.`;
}

/** One area's readiness, its two parts, and the action that raises each part. */
export function ReadinessDetail({ area }: { area: AreaProgress }): ReactElement {
  const { areaCode, readinessPct, fullTestMeanPct, masteredCardCount, cardCount } = area;
  const navigation = useStackNavigation();
  const launcher = useTestLauncher();
  const areaName = useArea(areaCode)?.name;
  const testAction: ButtonProps =
    area.scores.length === 0
      ? { label: 'Warm up', onPress: () => launcher.startPractice(areaCode, null) }
      : {
          label: 'Full test',
          icon: launcher.isFullTestLocked(areaCode) ? 'lock' : undefined,
          onPress: () => launcher.requestFullTest(areaCode),
        };

  return (
    <Column gap={12}>
      <AppText variant="strong">{`${areaCode} · ${areaName}`}</AppText>
      <Row gap={16}>
        <ScoreRing
          size={90}
          color={areaCode}
          percent={readinessPct ?? 0}
          value={formatPercent(readinessPct)}
          caption={readinessPct === null ? undefined : 'ready'}
          accessibleLabel={`Readiness for ${areaCode}: ${readinessPct === null ? 'no full test yet' : `${readinessPct}%`}`}
        />
        <Column isFlexible gap={14}>
          <LabeledBar
            label="Test average"
            valueText={formatPercent(fullTestMeanPct)}
            percent={fullTestMeanPct ?? 0}
            color={areaCode}
          />
          <LabeledBar
            label="Cards learned"
            valueText={`${masteredCardCount}/${cardCount}`}
            percent={calculatePercent(masteredCardCount, cardCount)}
            color={areaCode}
          />
        </Column>
      </Row>
      <AppText variant="caption">{formatBasis(area)}</AppText>
      <Row gap={8}>
        <Button {...testAction} variant="soft" isFlexible />
        <Button
          label="Study cards"
          variant="neutral"
          isFlexible
          onPress={() => navigation.navigate('FlashcardDeck', { areaCode })}
        />
      </Row>
      {launcher.dialog}
    </Column>
  );
}
