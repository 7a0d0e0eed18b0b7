import type { Licence } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { Facts } from '../data/Facts';
import { StatusTag } from '../data/StatusTag';
import { formatDate } from '../format/dates';
import { LICENCE_STATUSES } from '../format/labels';

interface Props {
  licence: Licence;
  /** Facts about its holder, which go first. */
  holder?: Record<string, ReactNode>;
}

export function LicenceFacts({ licence, holder }: Props): ReactNode {
  return (
    <Facts
      of={{
        ...holder,
        Number: licence.number,
        Expires: formatDate(licence.expiry),
        Categories: licence.categories.join(', '),
        Status: <StatusTag {...LICENCE_STATUSES[licence.status]} />,
        'Rejected because': licence.rejectReason,
      }}
    />
  );
}
