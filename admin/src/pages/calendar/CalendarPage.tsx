import { formatCalendarDate } from '@droplight/app/src/formatting/dates';
import type { DailyCalendar } from '@droplight/core/contract/admin/planning';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../api/queries';
import { addQuery } from '../../api/requestApi';
import { ActionButton, GlyphButton } from '../../components/buttons';
import { PageTitle } from '../../components/PageTitle';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { CalendarDay } from './CalendarDay';
import { addMonths, listMonthDates } from './months';
import { ScheduleDialog } from './ScheduleDialog';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function MonthGrid({ calendar }: { calendar: DailyCalendar }): ReactElement {
  const { month } = calendar;
  const { updateFilters } = useUrlFilters();
  const [editedDate, setEditedDate] = useState<string | null>(null);

  const monthControls = (
    <>
      <ActionButton onClick={() => updateFilters({ month: '' })}>This month</ActionButton>
      <GlyphButton
        icon="chevronLeft"
        label="Previous month"
        onClick={() => updateFilters({ month: addMonths(month, -1) })}
      />
      <GlyphButton
        icon="chevronRight"
        label="Next month"
        onClick={() => updateFilters({ month: addMonths(month, 1) })}
      />
    </>
  );
  return (
    <Panel
      title={formatCalendarDate(`${month}-01`, { month: 'long', year: 'numeric' })}
      actions={monthControls}
    >
      <div className="calendar">
        {WEEKDAYS.map((weekday) => (
          <span key={weekday} className="eyebrow" aria-hidden>
            {weekday}
          </span>
        ))}
        {listMonthDates(month).map((date) => (
          <CalendarDay
            key={date}
            date={date}
            calendar={calendar}
            onEdit={() => setEditedDate(date)}
          />
        ))}
      </div>
      {editedDate && (
        <ScheduleDialog date={editedDate} calendar={calendar} onClose={() => setEditedDate(null)} />
      )}
    </Panel>
  );
}

export function CalendarPage(): ReactElement {
  const { filters } = useUrlFilters();
  const calendarQuery = useApiQuery<DailyCalendar>(addQuery('/calendar', filters));
  return (
    <>
      <PageTitle
        title="Daily Diagnosis"
        description="The case changes at midnight UTC. An open day gets the pool's least recently used case."
      />
      <QueryState query={calendarQuery}>
        {(calendar) => <MonthGrid calendar={calendar} />}
      </QueryState>
    </>
  );
}
