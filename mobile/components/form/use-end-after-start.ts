import { useState } from 'react';

type Moment = string | null;

/** Answers the end that goes with a new start, so that a span keeps its length when its start is moved. */
export function useEndAfterStart(start: Moment, end: Moment): (newStart: Moment) => Moment {
  // Kept apart from the fields, which are empty while a date is half typed.
  const [length, setLength] = useState(0);
  const present = start && end ? Date.parse(end) - Date.parse(start) : 0;
  if (present > 0 && present !== length) setLength(present);
  return (newStart) => (newStart && length > 0 ? new Date(Date.parse(newStart) + length).toISOString() : end);
}
