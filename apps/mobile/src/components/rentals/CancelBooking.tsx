import type { LongRental } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking, useCancelBooking } from '../../hooks/useBookings';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useRefusal } from '../../hooks/useRefusal';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function CancelButton({
  booking,
  onPress,
}: {
  booking: LongRental;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const hasConnection = useHasConnection();
  if (booking.refundIfCancelledCents === null) return null;
  return (
    <Button
      variant="secondary"
      label={t('rentals.cancel.action')}
      disabledReason={hasConnection ? undefined : t('common.needsConnection')}
      onPress={onPress}
    />
  );
}

/** Follows the server's terms while it is open. The server refuses any fee but the one shown. */
export function CancelDialog({
  bookingId,
  onClose,
}: {
  bookingId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { data: booking } = useBooking(bookingId);
  const { mutate, isPending, error } = useCancelBooking();
  const refusal = useRefusal(error);
  const toast = useToast();
  if (!booking || booking.refundIfCancelledCents === null) return null;

  const { status, feeIfCancelledCents: feeCents, currency } = booking;
  const amounts = {
    refund: money(booking.refundIfCancelledCents, currency),
    fee: money(feeCents, currency),
  };

  function finish({ cancelledAs }: LongRental): void {
    // An unpaid booking leaves the list, so nothing else would say that it worked.
    if (cancelledAs === 'unpaid') toast.confirm(t('wallet.open.cancelled'));
    onClose();
  }

  const terms = status === 'requested' ? 'unpaid' : feeCents > 0 ? 'late' : 'free';
  return (
    <ConfirmDialog
      // New terms open it anew, so that a tap meant for the old ones is not taken.
      key={terms}
      visible
      destructive
      title={t('rentals.cancel.title')}
      message={t(`rentals.cancel.${terms}`, amounts)}
      confirmLabel={t('rentals.cancel.confirm')}
      cancelLabel={t('rentals.cancel.keep')}
      busy={isPending}
      error={refusal?.message}
      onConfirm={() => mutate(booking, { onSuccess: finish })}
      onCancel={onClose}
    />
  );
}
