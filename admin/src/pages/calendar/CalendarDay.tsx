import { formatCalendarDate } from '@droplight/app/src/formatting/dates';
import type { DailyCalendar } from '@droplight/core/contract/admin/planning';
import type { ReactElement } from 'react';
import { AreaBadge } from '../../components/Badge';

interface CalendarDayProps {
  date: string;
  calendar: DailyCalendar;
  onEdit: () => void;
}

export function CalendarDay({ date, calendar, onEdit }: CalendarDayProps): ReactElement {
  const scheduled = calendar.days.find((day) => day.date === date);
  const title = scheduled?.title ?? (date < calendar.today ? '' : 'Rotation');
  return (
    <button
      type="button"
      className="calendar-day"
      style={{ gridColumnStart: new Date(date).getUTCDay() + 1 }}
      aria-label={`${formatCalendarDate(date)} ${title}`}
      aria-current={date === calendar.today && 'date'}
      disabled={date <= calendar.today}
      onClick={onEdit}
    >
      <span className="row wrap compact">
        <span className="disc">{new Date(date).getUTCDate()}</span>
        {scheduled && <AreaBadge code={scheduled.areaCode} />}
      </span>
      {scheduled ? <strong>{title}</strong> : <span className="muted">{title}</span>}
    </button>
  );
}
