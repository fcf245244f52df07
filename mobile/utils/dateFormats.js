// Options of Intl.DateTimeFormat that several screens use.

/** "Jan 8, 5:30 PM" */
export const DATE_TIME_FORMAT = {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

/** "Fri, Jan 8, 5:30 PM" */
export const WEEKDAY_DATE_TIME_FORMAT = { weekday: 'short', ...DATE_TIME_FORMAT };

/** "Jan 2027" */
export const MONTH_FORMAT = { month: 'short', year: 'numeric' };

/** "5:30 PM" */
export const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' };
