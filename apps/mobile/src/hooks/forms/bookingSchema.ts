import { checkStay } from '@scooter/core';
import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

export interface BookingValues {
  model: string;
  startDate: string;
  endDate: string;
}

export function bookingSchema(t: TFunction, today: string): ObjectSchema<BookingValues> {
  const date = string().required(t('common.chooseDate'));
  return object({ model: string().required(), startDate: date, endDate: date }).test(
    ({ startDate, endDate }, { createError }) => {
      const problem = startDate && endDate && checkStay(startDate, endDate, today);
      if (!problem) return true;
      return createError({
        path: problem === 'start_in_past' ? 'startDate' : 'endDate',
        message: t(`rentals.problem.${problem}`),
      });
    },
  );
}

export function extensionSchema(t: TFunction): ObjectSchema<Pick<BookingValues, 'endDate'>> {
  return object({ endDate: string().required(t('common.chooseDate')) });
}
