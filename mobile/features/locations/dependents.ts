import type { LocationDependents } from '@yardline/domain/organisation';
import { listInWords } from '@yardline/domain/words';

const MOST_NAMED = 10;

/** What deleting a location would do, as a paragraph for each kind of dependent. */
export function dependentsInWords({ employees, arriving, leaving }: LocationDependents): string {
  const namesOf = (hasOther: boolean): string[] =>
    employees.filter(({ has_other_location }) => has_other_location === hasOther).map(({ name }) => name);
  const paragraphs: [string[], string][] = [
    [arriving, 'Transports to it, which must be finished or cancelled first'],
    [leaving, 'Open transports from it, which keep its address'],
    [namesOf(false), 'Employees who work only here, and will see no vehicles'],
    [namesOf(true), 'Employees who keep their other locations'],
  ];
  return paragraphs
    .filter(([names]) => names.length > 0)
    .map(([names, lead]) => `${lead}: ${listInWords(names, MOST_NAMED)}.`)
    .join('\n\n');
}
