import '@mantine/charts/styles.layer.css';
import { BarChart } from '@mantine/charts';
import type { ReactNode } from 'react';
import { formatDay } from '../format/dates';

const tickFormat = new Intl.NumberFormat('en-GB', { notation: 'compact' });

interface Props {
  name: string;
  days: { date: string; value: number }[];
  color: string;
  format: (value: number) => string;
}

export default function DayChart({ name, days, color, format }: Props): ReactNode {
  return (
    <BarChart
      h={120}
      data={days.map(({ date, value }) => ({ day: formatDay(date), [name]: value }))}
      dataKey="day"
      series={[{ name, color }]}
      valueFormatter={format}
      tickLine="none"
      gridColor="var(--line)"
      textColor="var(--muted)"
      cursorFill="var(--tint)"
      xAxisProps={{ minTickGap: 24 }}
      yAxisProps={{
        width: 44,
        allowDecimals: false,
        tickCount: 4,
        interval: 0,
        tickFormatter: (value: number) => tickFormat.format(value),
      }}
      barChartProps={{ title: `${name} by day` }}
    />
  );
}
