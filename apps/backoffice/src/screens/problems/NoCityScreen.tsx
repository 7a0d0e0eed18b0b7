import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Problem } from '../../components/layout/Problem';
import { paths } from '../../components/navigation/paths';

export function NoCityScreen({ page }: { page: string }): ReactNode {
  return (
    <Problem
      page={page}
      title="No city is open yet"
      hint="An administrator opens one with a tariff, its zones and a fleet file."
      action={
        <Button component={Link} to={paths.cities}>
          Go to Cities
        </Button>
      }
    />
  );
}
