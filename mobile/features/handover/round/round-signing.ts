import { NOTHING_WRONG } from '@yardline/domain/condition';
import type { Answers, Filled, Subject } from '../answers';
import { signedAsShown } from '../signing';
import { firstError } from '../step-errors';

const NO_ONE_CAR = { id: '', vin: '', plate: null, make: null, model: null };

/** A round signs like one handover, whose terms are all that its cars' forms show. */
export function filledRound(form: Answers, kind: Subject['kind'], cars: Filled[]): Filled {
  const terms = { cars: JSON.stringify(cars.map((car) => signedAsShown(car, '').signed?.content).sort()) };
  const subject = {
    kind,
    vehicle: NO_ONE_CAR,
    terms,
    condition: NOTHING_WRONG,
    previous: null,
    mileage_km: null,
  };
  return { form, photos: [], subject };
}

/** The car's form has reached its last step, and lacks nothing. */
export const isFinished = (car: Filled): boolean => car.form.step === 3 && !firstError(car);
