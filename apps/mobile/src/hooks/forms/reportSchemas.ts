import type { DamagePart } from '@scooter/core';
import type { TFunction } from 'i18next';
import { mixed, object, string, type ObjectSchema } from 'yup';
import type { FaultValues } from '../../types/fault';

export const MAX_REPORT_LENGTH = 1000;

export function faultSchema(t: TFunction): ObjectSchema<FaultValues> {
  return object({
    part: mixed<DamagePart>().required(t('fault.partRequired')),
    description: string().trim().defined(),
    photoUri: string().defined(),
  });
}

export function disputeSchema(t: TFunction): ObjectSchema<{ reason: string }> {
  return object({ reason: string().trim().required(t('receipt.report.required')) });
}
