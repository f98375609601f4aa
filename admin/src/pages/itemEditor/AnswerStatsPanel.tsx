import { ScoreRing } from '@droplight/app/src/components/atoms';
import { EmptyState, LabeledBar } from '@droplight/app/src/components/molecules';
import type { MultipleChoiceDraft } from '@droplight/core/authoring/drafts';
import type { AnswerStats } from '@droplight/core/contract/admin/items';
import { calculatePercent } from '@droplight/core/rules/marking';
import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';

export function AnswerStatsPanel({
  question,
  stats,
}: {
  question: MultipleChoiceDraft;
  stats: AnswerStats | null;
}): ReactElement {
  if (!stats) {
    return (
      <div className="card">
        <EmptyState
          icon="chart"
          title="No answers yet"
          message="Counts appear once learners answer it with these options."
        />
      </div>
    );
  }
  const { correctPct, answerCount, choiceCounts, wrongOptionLead } = stats;
  return (
    <div className="card stack">
      <div className="row">
        <ScoreRing
          size={90}
          percent={correctPct}
          value={`${correctPct}%`}
          caption="correct"
          accessibleLabel={`${correctPct}% correct`}
        />
        <div className="grow">
          <h2>{formatCount(answerCount, 'answer')}</h2>
          <p className="caption">Counting starts again when an option changes.</p>
        </div>
      </div>
      {wrongOptionLead > 0 && (
        <Banner tone="warning">
          A wrong option beats the key. Check the answer and the wording.
        </Banner>
      )}
      {choiceCounts.map((count, index) => {
        const isKey = index === question.correctIndex;
        return (
          <LabeledBar
            key={index}
            label={`${OPTION_LETTERS[index]}. ${question.options[index]}${isKey ? ' (key)' : ''}`}
            valueText={String(count)}
            percent={calculatePercent(count, answerCount)}
            color={isKey ? 'accent' : 'controlOutline'}
          />
        );
      })}
    </div>
  );
}
