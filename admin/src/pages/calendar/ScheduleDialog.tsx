import { formatCalendarDate } from '@droplight/app/src/formatting/dates';
import type { DailyCalendar } from '@droplight/core/contract/admin/planning';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { requestApi } from '../../api/requestApi';
import { AreaBadge } from '../../components/Badge';
import { FailureBanner } from '../../components/Banner';
import { ActionButton } from '../../components/buttons';
import { ModalDialog } from '../../components/ModalDialog';

interface ScheduleDialogProps {
  date: string;
  calendar: DailyCalendar;
  onClose: () => void;
}

export function ScheduleDialog({ date, calendar, onClose }: ScheduleDialogProps): ReactElement {
  const [selectedKey, setSelectedKey] = useState(
    calendar.days.find((day) => day.date === date)?.key ?? null,
  );
  const schedule = useMutation({
    mutationFn: () => requestApi('PUT', `/calendar/${date}`, { key: selectedKey }),
    onSuccess: onClose,
  });

  function renderRadio(key: string | null): ReactElement {
    return (
      <input
        type="radio"
        name="case"
        checked={key === selectedKey}
        onChange={() => setSelectedKey(key)}
      />
    );
  }

  return (
    <ModalDialog title={formatCalendarDate(date, { dateStyle: 'full' })} isWide onClose={onClose}>
      <div className="option-list" role="radiogroup" aria-label="Case">
        <label className="check">
          {renderRadio(null)}
          Leave it to the rotation
        </label>
        {calendar.candidates.map(({ key, title, areaCode, lastDate }) => (
          <label key={key} className="check">
            {renderRadio(key)}
            <AreaBadge code={areaCode} />
            <span className="grow">{title}</span>
            <span className="caption">
              {lastDate ? formatCalendarDate(lastDate) : 'Not used yet'}
            </span>
          </label>
        ))}
      </div>
      <FailureBanner error={schedule.error} />
      <footer className="row">
        <p className="caption grow">To list another case here, add it to the pool in its form.</p>
        <ActionButton onClick={onClose}>Cancel</ActionButton>
        <ActionButton
          variant="primary"
          isBusy={schedule.isPending}
          onClick={() => schedule.mutate()}
        >
          Save day
        </ActionButton>
      </footer>
    </ModalDialog>
  );
}
