import type { Company } from '../company';
import { accountWrites } from './account-writes';
import { fleetWrites } from './fleet-writes';
import { orderWrites } from './order-writes';
import { transportWrites } from './transport-writes';
import type { Write } from './calls';

/** Every write, with who may make it by docs/roles.md. Its records are at North Yard. */
export const writesOf = (company: Company): Write[] =>
  [accountWrites, fleetWrites, transportWrites, orderWrites].flatMap((writes) => writes(company));
