import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import { calculateBreakdown, type BreakdownRow } from '@droplight/core/rules/breakdown';
import { calculateScore, PASS_THRESHOLD_PCT } from '@droplight/core/rules/marking';
import type { QuestionFormat } from '@droplight/core/rules/questionFormat';
import type { ReactElement } from 'react';
import { AppText, Card } from '../../../../components/atoms';
import { LabeledBar } from '../../../../components/molecules';
import { useArea } from '../../../../hooks/useAreas';

const FORMAT_GROUP_LABELS: Record<QuestionFormat, string> = {
  direct: 'Direct questions',
  completion: 'Complete the sentence',
  technicians: 'Technician A and B',
  except: 'EXCEPT and LEAST',
  least: 'EXCEPT and LEAST',
};

function BreakdownCard({
  title,
  rows,
}: {
  title: string;
  rows: BreakdownRow<string>[];
}): ReactElement {
  const scores = rows
    .map(({ key, correctCount, totalCount }) => ({
      label: key,
      ...calculateScore(correctCount, totalCount),
    }))
    .sort((left, right) => left.scorePct - right.scorePct);
  return (
    <Card gap={14}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {scores.map(({ label, correctCount, totalCount, scorePct, isPassed }) => (
        <LabeledBar
          key={label}
          label={label}
          valueText={`${correctCount} of ${totalCount}`}
          percent={scorePct}
          color={isPassed ? 'accent' : 'danger'}
          markPercent={PASS_THRESHOLD_PCT}
        />
      ))}
    </Card>
  );
}

export function BreakdownCards({ attempt }: { attempt: SubmittedAttempt }): ReactElement {
  const focusAreas = useArea(attempt.areaCode)?.focusAreas ?? [];
  const focusRows = calculateBreakdown(
    attempt,
    ({ focusAreaId }) => focusAreas.find(({ id }) => id === focusAreaId)?.name ?? 'Other',
  );
  return (
    <>
      <BreakdownCard title="By focus area" rows={focusRows} />
      <BreakdownCard
        title="By question format"
        rows={calculateBreakdown(attempt, ({ format }) => FORMAT_GROUP_LABELS[format])}
      />
    </>
  );
}
