import { Group, NativeSelect, Text, TextInput, Title } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate, useOutletContext } from 'react-router';
import { ButtonGrid, CrewPage, ThumbButton } from '../../components/crew/parts';
import { WorkList } from '../../components/crew/WorkList';
import { WorkMap } from '../../components/crew/WorkMap';
import { Empty } from '../../components/data/Empty';
import { Loaded } from '../../components/data/Loaded';
import { TYPING_PAUSE_MS } from '../../components/forms/SearchInput';
import { ParentLink } from '../../components/navigation/links';
import { paths } from '../../components/navigation/paths';
import { SignOutButton } from '../../components/staff/SignOutButton';
import { useZones } from '../../hooks/api/useCityMap';
import { useCrewWork } from '../../hooks/api/useCrewWork';
import { useWorkspace } from '../../hooks/useContexts';
import { useFilter } from '../../hooks/useFilter';
import type { CrewPlace } from '../../types/crew';

const NO_WORK = {
  title: 'No vehicle needs work',
  hint: 'Low batteries, damage, alarms and strays appear here. Any vehicle can be found by its plate.',
};
const NO_MATCH = { title: 'No plate matches', hint: 'Try only its digits.' };

export default function CrewWorkScreen(): ReactNode {
  const place = useOutletContext<CrewPlace>();
  const { city, phone, chooseCity } = place;
  const { me, cities } = useWorkspace();
  const navigate = useNavigate();
  const [search, setSearch] = useFilter('search');
  const [view, setView] = useFilter('view');
  const searchSoon = useDebouncedCallback(setSearch, TYPING_PAUSE_MS);
  const work = useCrewWork(place, search);
  const zones = useZones(city.id);

  const panel = (
    <>
      <Group justify="space-between" wrap="nowrap">
        <Title order={1}>Work</Title>
        {me.role === 'crew' ? (
          <SignOutButton size={48} />
        ) : (
          <ParentLink to={paths.today}>Back office</ParentLink>
        )}
      </Group>
      <Text size="sm" c="var(--muted)">
        {phone
          ? 'Nearest to you first.'
          : `Nearest to the centre first. Allow precise location in ${city.name} to sort from where you are.`}
      </Text>
    </>
  );
  const dock = (
    <>
      <TextInput
        type="search"
        size="lg"
        aria-label="Find by plate"
        placeholder="Find by plate"
        leftSection={<Search size={20} />}
        autoCapitalize="characters"
        autoComplete="off"
        maxLength={40}
        defaultValue={search}
        onChange={({ currentTarget }) => searchSoon(currentTarget.value.trim())}
      />
      <ButtonGrid>
        <NativeSelect
          size="md"
          styles={{ input: { height: 48 } }}
          aria-label="City"
          data={cities.map(({ id, name }) => ({ value: id, label: name }))}
          value={city.id}
          onChange={({ currentTarget }) => chooseCity(currentTarget.value)}
        />
        <ThumbButton onClick={() => setView(view ? '' : 'map')}>
          {view ? 'Show list' : 'Show map'}
        </ThumbButton>
      </ButtonGrid>
    </>
  );

  return (
    <CrewPage title="Work" panel={panel} dock={dock}>
      <Loaded query={work}>
        {(vehicles) => {
          if (vehicles.length === 0) return <Empty {...(search ? NO_MATCH : NO_WORK)} />;
          if (!view) return <WorkList vehicles={vehicles} from={phone ?? city.centre} />;
          return (
            <WorkMap
              key={`${vehicles[0]?.cityId} ${search && vehicles.length}`}
              label="Vehicles that need work"
              vehicles={vehicles}
              zones={zones.data}
              mark={phone}
              centre={city.centre}
              onOpen={(id) => void navigate(paths.crewVehicle(id))}
            />
          );
        }}
      </Loaded>
    </CrewPage>
  );
}
