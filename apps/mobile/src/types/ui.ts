import type { ReactNode } from 'react';

export interface PlateFaceProps {
  fill: string;
  outline?: string;
  cut: number;
}

/** Dates are `YYYY-MM-DD`, and the empty string while none is chosen. */
export interface DateFieldProps {
  label: string;
  value: string;
  onChange(date: string): void;
  min?: string;
  max?: string;
  /** Where a phone's picker opens while there is no value. */
  startAt?: string;
  hint?: string;
  error?: string;
}

export interface HtmlPageProps {
  title: string;
  html: string;
}

export interface ProviderProps {
  children: ReactNode;
}
