import { Text } from '@mantine/core';
import type { Currency } from '@scooter/core';
import type { ReactNode } from 'react';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useApiList } from '../../hooks/api/useApiList';
import type { Status } from '../../types/look';
import { Facts } from '../data/Facts';
import { Loaded } from '../data/Loaded';
import { Notice } from '../data/Notice';
import { StatusTag } from '../data/StatusTag';
import { formatMoney } from '../format/numbers';
import { DialogButton } from '../forms/buttons';
import { ConfirmDialog } from '../forms/ConfirmDialog';
import { AdminOnly } from '../layout/AdminOnly';
import { Plate } from '../layout/Plate';

interface Offer {
  currency: Currency;
  isOn: boolean;
  /** The price of the 24-hour pass, if that is on sale. */
  cap: string | undefined;
}

function statusOf({ isOn, cap }: Offer): Status {
  if (!isOn) return { label: 'Off', tone: 'muted' };
  return cap ? { label: 'On', tone: 'good' } : { label: 'On, but not in force', tone: 'warning' };
}

function Switch({ currency, isOn, cap = 'the price of the 24-hour pass' }: Offer): ReactNode {
  const save = useApiAction('PUT /ops/best-price', 'Best price saved');
  const label = isOn ? 'Turn off' : 'Turn on';
  const effect = isOn
    ? 'A day’s fares will have no limit. Trips under way and passes already earned do not change.'
    : `A rider’s fares will stop at ${cap} in 24 hours. Trips under way do not change.`;
  return (
    <AdminOnly>
      <DialogButton label={label} compact>
        <ConfirmDialog
          title={`${label} best price in ${currency}?`}
          effect={effect}
          submitLabel={label}
          onConfirm={() => save({ body: { currency, isOn: !isOn } })}
        />
      </DialogButton>
    </AdminOnly>
  );
}

function Terms(offer: Offer): ReactNode {
  return (
    <>
      <Facts
        of={{
          Status: <StatusTag {...statusOf(offer)} />,
          'Most in 24 hours': offer.isOn && offer.cap,
        }}
      />
      {!offer.cap && <Notice tone="warning" title="It needs a 24-hour pass on sale." />}
    </>
  );
}

export function BestPrice({ currency }: { currency: Currency }): ReactNode {
  const choices = useApiList('GET /ops/best-price');
  const passes = useApiList('GET /ops/passes');
  const dayPass = passes.data?.find(
    (pass) => pass.currency === currency && pass.durationHours === 24 && pass.active,
  );
  const offer: Offer = {
    currency,
    isOn: choices.data?.find((choice) => choice.currency === currency)?.isOn ?? false,
    cap: dayPass && formatMoney(dayPass.priceCents, currency),
  };
  return (
    <Plate title="Best price" actions={choices.data && passes.data && <Switch {...offer} />}>
      <Loaded query={choices}>
        {() => <Loaded query={passes}>{() => <Terms {...offer} />}</Loaded>}
      </Loaded>
      <Text size="sm" c="dimmed">
        A rider’s fares in 24 hours stop at the price of the 24-hour pass. On reaching it they earn
        a pass for the rest of those hours.
      </Text>
    </Plate>
  );
}
