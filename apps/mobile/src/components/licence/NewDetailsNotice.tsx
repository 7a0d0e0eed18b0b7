import type { PersonalDetails, User } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../ui/Notice';

/** A change of name or birth date that staff have yet to approve, and what stands without it. */
export function NewDetailsNotice({ rider }: { rider: User }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!rider.licence?.newDetails) return null;
  const { status, newDetails } = rider.licence;
  const describe = ({ name, birthDate }: PersonalDetails): string =>
    [name, birthDate && format.calendarDate(birthDate)].join(', ');

  return (
    <Notice
      tone={status === 'pending' ? 'info' : 'warning'}
      message={t(status === 'pending' ? 'licence.detailsPending' : 'licence.detailsRejected', {
        wanted: describe(newDetails),
        standing: describe(rider),
      })}
    />
  );
}
