import type { ReactNode } from 'react';
import { Facts } from '../../components/data/Facts';
import { Loaded } from '../../components/data/Loaded';
import { DialogButton } from '../../components/forms/buttons';
import { AdminOnly } from '../../components/layout/AdminOnly';
import { Page } from '../../components/layout/Page';
import { Plate } from '../../components/layout/Plate';
import { SupportDialog } from '../../components/support/SupportDialog';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useApiQuery } from '../../hooks/api/useApiQuery';

const NOT_SET = 'Not set';

export default function SupportScreen(): ReactNode {
  const support = useApiQuery('GET /ops/support');
  const save = useApiAction('PUT /ops/support', 'Contacts saved');
  const actions = support.data && (
    <AdminOnly>
      <DialogButton label="Edit contacts" primary>
        <SupportDialog contacts={support.data} onSubmit={(body) => save({ body })} />
      </DialogButton>
    </AdminOnly>
  );
  return (
    <Page
      title="Help contacts"
      summary="Riders in every city see these under Help."
      actions={actions}
    >
      <Loaded query={support}>
        {({ email, defaultEmail, phone, insurerName, insurerPolicy, insurerPhone }) => (
          <>
            <Plate title="Support">
              <Facts of={{ Email: email ?? defaultEmail, Phone: phone ?? NOT_SET }} />
            </Plate>
            <Plate title="Insurer">
              <Facts
                of={{
                  Name: insurerName ?? NOT_SET,
                  'Policy number': insurerPolicy ?? NOT_SET,
                  'Claims phone': insurerPhone ?? NOT_SET,
                }}
              />
            </Plate>
          </>
        )}
      </Loaded>
    </Page>
  );
}
