import type { GradeReportRequest } from '@droplight/core/contract/reports';
import { GRADE_REPORT_REASONS } from '@droplight/core/rules/reportReasons';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../../components/atoms';
import { ReportSheet, useNotice } from '../../../../components/organisms';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useReportGradeMutation } from '../../../../store/api/scenariosApi';

export function ReportGradeButton({ runId }: { runId: string }): ReactElement {
  const showNotice = useNotice();
  const [isOpen, setIsOpen] = useState(false);
  const [reportGrade] = useReportGradeMutation();

  const submission = useAsyncAction(async (report: GradeReportRequest) => {
    await reportGrade({ runId, ...report }).unwrap();
    setIsOpen(false);
    showNotice({ kind: 'success', message: 'Thanks. An editor will review this grade.' });
  });

  return (
    <>
      <Button
        label="Report this grade"
        variant="link"
        icon="flag"
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet
        isOpen={isOpen}
        title="Report this grade"
        reasons={GRADE_REPORT_REASONS}
        isSending={submission.isPending}
        errorMessage={submission.error?.message}
        onSend={submission.run}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
