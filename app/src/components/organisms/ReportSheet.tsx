import { MAX_REPORT_COMMENT_LENGTH } from '@droplight/core/rules/inputs';
import { REPORT_REASON_LABELS, type ReportReason } from '@droplight/core/rules/reportReasons';
import { countCharacters } from '@droplight/core/rules/text';
import { useState, type ReactElement } from 'react';
import { Button, Row } from '../atoms';
import { Chip, InlineError, TextField } from '../molecules';
import { BottomSheet } from './BottomSheet';

interface ReportSheetProps<Reason> {
  isOpen: boolean;
  title: string;
  reasons: readonly Reason[];
  onSend: (report: { reason: Reason; comment: string }) => void;
  onClose: () => void;
  isSending?: boolean;
  errorMessage?: string;
}

/** Keep it mounted while closed, so that a dismissed draft is still there on reopening. */
export function ReportSheet<Reason extends ReportReason>({
  isOpen,
  title,
  reasons,
  onSend,
  onClose,
  isSending,
  errorMessage,
}: ReportSheetProps<Reason>): ReactElement | null {
  const [reason, setReason] = useState<Reason | null>(null);
  const [comment, setComment] = useState('');
  if (!isOpen) return null;

  const counter = `${countCharacters(comment)} of ${MAX_REPORT_COMMENT_LENGTH} characters`;
  const isTooLong = countCharacters(comment) > MAX_REPORT_COMMENT_LENGTH;
  return (
    <BottomSheet
      title={title}
      subtitle="This goes straight to our editors."
      icon="alert"
      tone="danger"
      onClose={onClose}
      footer={
        <Button
          label="Send report"
          isDisabled={!reason || isTooLong}
          isLoading={isSending}
          onPress={() => reason && onSend({ reason, comment })}
        />
      }
    >
      <Row role="radiogroup" aria-label="What is wrong?" gap={8} isWrapping>
        {reasons.map((option) => (
          <Chip
            key={option}
            label={REPORT_REASON_LABELS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Row>
      <TextField
        label="Details (optional)"
        multiline
        value={comment}
        onChangeText={setComment}
        hint={counter}
        error={isTooLong ? `Too long: ${counter}.` : null}
      />
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
    </BottomSheet>
  );
}
