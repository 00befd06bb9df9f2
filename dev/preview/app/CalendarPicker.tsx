import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState, type ReactElement } from 'react';
import {
  formatDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../../src/shared/domain/calendarDate';
import type { DatePickerProps } from '../../../src/shared/infrastructure/services';
import './calendarPicker.css';

const LOCALE = 'en-US';
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Stands in for the inline calendar of iOS. A day's accessible name is like "Mar 10, 2027". */
export function CalendarPicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(parseCalendarDate(value)));
  const days = eachDayOfInterval({ start: startOfWeek(month), end: endOfMonth(month) });

  return (
    <div className="calendar" role="group" aria-label={`${label} picker`}>
      <strong>{formatDate(toCalendarDate(month), LOCALE, 'monthAndYear')}</strong>
      <button aria-label="Previous month" onClick={() => setMonth(addMonths(month, -1))}>
        ‹
      </button>
      <button aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
        ›
      </button>
      {WEEKDAY_NAMES.map(name => (
        <small key={name}>{name}</small>
      ))}
      {days.map(day => {
        const date = toCalendarDate(day);
        return day < month ? (
          <span key={date} />
        ) : (
          <button
            key={date}
            aria-label={formatDate(date, LOCALE)}
            aria-pressed={date === value}
            onClick={() => onChange(date)}
          >
            {day.getDate()}
          </button>
        );
      })}
    </div>
  );
}
