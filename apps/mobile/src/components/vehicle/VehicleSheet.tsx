import type { City, LatLng, Vehicle } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { RidingBlock } from '../../hooks/useRidingBlock';
import { nearestVehicles, type Vehicles } from '../../hooks/useVehicles';
import { MapSheet } from '../map/MapSheet';
import { QueryView } from '../ui/QueryView';
import { VehicleList } from './VehicleList';
import { VehicleOffer } from './VehicleOffer';
import { wholePlate } from './wholePlate';

const LISTED_VEHICLES = 8;

/** The nearest vehicles, or one vehicle as it was when picked. */
export type SheetContent = 'list' | Vehicle;

interface VehicleSheetProps {
  content: SheetContent;
  city: City;
  vehicles: Vehicles;
  position: LatLng | null;
  /** What "nearest" is measured from. */
  around: LatLng;
  block: RidingBlock | undefined;
  onShow: (content: SheetContent) => void;
  onClose: () => void;
}

export function VehicleSheet(props: VehicleSheetProps): ReactElement {
  const { content, city, vehicles, position, around, block, onShow, onClose } = props;
  const { t } = useTranslation();
  useAndroidBack(onClose);

  if (content === 'list') {
    return (
      <MapSheet title={t('map.nearest')} onClose={onClose}>
        <QueryView query={vehicles}>
          {(all) => (
            <VehicleList
              vehicles={nearestVehicles(all, around, LISTED_VEHICLES)}
              position={position}
              onSelect={onShow}
            />
          )}
        </QueryView>
      </MapSheet>
    );
  }

  const stillFree = vehicles.data?.find(({ id }) => id === content.id);
  return (
    <MapSheet
      title={`${t(`common.${content.type}`)} ${wholePlate(content.plate)}`}
      onClose={onClose}
    >
      <VehicleOffer
        key={content.id}
        {...{ city, block, position }}
        vehicle={stillFree ?? content}
        isTaken={!stillFree}
        onReserved={onClose}
        onFindAnother={() => onShow('list')}
      />
    </MapSheet>
  );
}
