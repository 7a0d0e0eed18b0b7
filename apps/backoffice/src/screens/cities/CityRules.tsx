import type { CityWithSettings } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { SettingFacts, TariffFacts } from '../../components/cities/CityFacts';
import { SettingsDialog } from '../../components/cities/SettingsDialog';
import { TariffsDialog } from '../../components/cities/TariffsDialog';
import { DialogButton } from '../../components/forms/buttons';
import { AdminOnly } from '../../components/layout/AdminOnly';
import { Plate } from '../../components/layout/Plate';
import { useApiAction } from '../../hooks/api/useApiAction';
import type { BodyOf, Submit } from '../../types/data';

export function CityRules({ city }: { city: CityWithSettings }): ReactNode {
  const change = useApiAction('PATCH /ops/cities/:id', 'City saved');
  const save: Submit<BodyOf<'PATCH /ops/cities/:id'>> = (body) =>
    change({ params: { id: city.id }, body });

  const editTariffs = (
    <AdminOnly>
      <DialogButton label="Edit tariffs" compact>
        <TariffsDialog city={city} onSubmit={save} />
      </DialogButton>
    </AdminOnly>
  );
  const editSettings = (
    <AdminOnly>
      <DialogButton label="Edit settings" compact>
        <SettingsDialog city={city} onSubmit={save} />
      </DialogButton>
    </AdminOnly>
  );
  return (
    <>
      <Plate title="Tariffs" actions={editTariffs}>
        <TariffFacts city={city} />
      </Plate>
      <Plate title="Settings" actions={editSettings}>
        <SettingFacts city={city} />
      </Plate>
    </>
  );
}
