import { useIsFocused } from '@react-navigation/native';
import type { City, Vehicle } from '@scooter/core/api';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NEARBY_ZOOM } from '../../components/map/camera';
import { FleetMap } from '../../components/map/FleetMap';
import { MapBottomBar } from '../../components/map/MapBottomBar';
import { MapLayout } from '../../components/map/MapLayout';
import { MapSheet } from '../../components/map/MapSheet';
import { MapTopBar } from '../../components/map/MapTopBar';
import { QueryView } from '../../components/ui/QueryView';
import { TypeFilter, type TypeChoice } from '../../components/vehicle/TypeFilter';
import { VehicleList } from '../../components/vehicle/VehicleList';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isInCity } from '../../hooks/useMapCity';
import { usePosition } from '../../hooks/usePosition';
import { useRidingBlock } from '../../hooks/useRidingBlock';
import { nearestVehicles, useVehicles } from '../../hooks/useVehicles';
import { useZones } from '../../hooks/useZones';
import type { ScreenProps } from '../../types/navigation';
import { MapNotice } from './MapNotice';
import { useMapFocus } from './useMapFocus';
import { VehicleOffer } from './VehicleOffer';

const LISTED_VEHICLES = 8;
/** About a vehicle's sheet: the map keeps the chosen pin above it. */
const SHEET_HEIGHT = 430;

interface CityMapProps {
  city: City;
  navigation: ScreenProps<'Map'>['navigation'];
}

export function CityMap({ city, navigation }: CityMapProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, position } = usePosition();
  const around = position && isInCity(position, city) ? position : city.centre;
  const fleet = useVehicles(city, { around, isWatched: useIsFocused() });
  const zones = useZones(city.id);
  const styleUrl = useAppConfig().data?.mapStyleUrl;
  const block = useRidingBlock(city, status === 'denied');
  const [focus, setFocus] = useMapFocus(city, position);
  const [choice, setChoice] = useState<TypeChoice>('all');
  const [sheet, setSheet] = useState<'list' | Vehicle>();

  const type = city.hasBikes ? choice : 'all';
  const vehicles = useMemo(
    () => (type === 'all' ? fleet.data : fleet.data?.filter((vehicle) => vehicle.type === type)),
    [fleet.data, type],
  );
  const picked = sheet !== 'list' && sheet?.cityId === city.id ? sheet : undefined;
  const stillFree = picked && vehicles?.find(({ id }) => id === picked.id);
  const isSheetOpen = sheet === 'list' || picked !== undefined;
  const closeSheet = (): void => setSheet(undefined);
  useAndroidBack(isSheetOpen ? closeSheet : undefined);

  function pick(vehicle: Vehicle | undefined): void {
    setSheet(vehicle);
    if (vehicle) setFocus({ centre: vehicle });
  }

  return (
    <>
      <MapLayout
        map={(inset) => (
          <FleetMap
            {...{ focus, vehicles, zones, position, styleUrl }}
            inset={picked ? { ...inset, bottom: SHEET_HEIGHT } : inset}
            selectedId={picked?.id}
            isStale={!isOnline}
            onSelect={(id) => pick(vehicles?.find((vehicle) => vehicle.id === id))}
            onPressGround={closeSheet}
          />
        )}
        top={
          <>
            <MapTopBar
              cityName={city.name}
              onMenu={() => navigation.navigate('Drawer')}
              onCity={() => navigation.navigate('CityPicker')}
            />
            {!isSheetOpen && <MapNotice block={block} failure={fleet.error?.message} />}
          </>
        }
        bottom={
          !isSheetOpen && (
            <MapBottomBar
              filter={city.hasBikes && <TypeFilter value={type} onChange={setChoice} />}
              isLoading={!vehicles && isOnline && !fleet.error}
              onLocate={
                position ? () => setFocus({ centre: position, zoom: NEARBY_ZOOM }) : undefined
              }
              onList={() => setSheet('list')}
            />
          )
        }
      />
      {isSheetOpen && (
        <MapSheet
          title={picked ? `${t(`common.${picked.type}`)} ${picked.plate}` : t('map.nearest')}
          onClose={closeSheet}
        >
          {picked ? (
            <VehicleOffer
              key={picked.id}
              {...{ city, block, position }}
              vehicle={stillFree ?? picked}
              isTaken={!stillFree}
              onReserved={closeSheet}
              onFindAnother={() => setSheet('list')}
            />
          ) : (
            <QueryView query={{ ...fleet, data: vehicles }}>
              {(all) => (
                <VehicleList
                  vehicles={nearestVehicles(all, around, LISTED_VEHICLES)}
                  position={position}
                  onSelect={pick}
                />
              )}
            </QueryView>
          )}
        </MapSheet>
      )}
    </>
  );
}
