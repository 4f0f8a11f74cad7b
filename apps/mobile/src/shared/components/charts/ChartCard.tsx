import type { ComponentProps } from 'react';
import { Card } from '../Card';
import { ChartLegend, type LegendEntry } from './ChartLegend';

interface Props extends ComponentProps<typeof Card> {
  legend: readonly LegendEntry[];
}

/** Range tabs go in `action`. */
export function ChartCard({ legend, children, ...card }: Props) {
  return (
    <Card {...card}>
      {children}
      <ChartLegend entries={legend} />
    </Card>
  );
}
