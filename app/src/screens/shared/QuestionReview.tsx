import type { Question } from '@droplight/core/contract/questions';
import { QUESTION_REPORT_REASONS } from '@droplight/core/rules/reportReasons';
import { useState, type ReactElement } from 'react';
import { Button, Column, Row } from '../../components/atoms';
import { AnswerExplanation, ReportSheet, useNotice } from '../../components/organisms';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGetQuestionHistoryQuery } from '../../store/api/testsApi';
import { useAppDispatch } from '../../store/hooks';
import { reportQuestion, setQuestionSaved } from '../../store/questionThunks';

interface QuestionReviewProps {
  question: Question;
  chosenIndex: number | null;
}

/** The explanation of a marked question, with Save and Report a problem. */
export function QuestionReview({ question, chosenIndex }: QuestionReviewProps): ReactElement {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { isSaved } = useGetQuestionHistoryQuery(question.areaCode, {
    selectFromResult: ({ data }) => ({ isSaved: data?.savedIds.includes(question.id) ?? false }),
  });

  const sendReport = useAsyncAction(async (report: Parameters<typeof reportQuestion>[1]) => {
    await dispatch(reportQuestion(question, report));
    setIsReportOpen(false);
    showNotice({ kind: 'success', message: 'Thanks. An editor will take a look.' });
  });

  return (
    <Column gap={12}>
      <AnswerExplanation question={question} chosenIndex={chosenIndex} />
      <Row gap={8} justify="space-between" isWrapping>
        <Button
          label={isSaved ? 'Saved' : 'Save'}
          icon={isSaved ? 'check' : 'bookmark'}
          variant={isSaved ? 'soft' : 'neutral'}
          onPress={() => void dispatch(setQuestionSaved(question, !isSaved))}
        />
        <Button label="Report a problem" variant="link" onPress={() => setIsReportOpen(true)} />
      </Row>
      <ReportSheet
        isOpen={isReportOpen}
        title="Report a problem"
        reasons={QUESTION_REPORT_REASONS}
        onSend={sendReport.run}
        onClose={() => setIsReportOpen(false)}
      />
    </Column>
  );
}
