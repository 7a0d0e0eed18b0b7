/** A palette token that says how a state should feel. */
export type Tone = 'brand' | 'bike' | 'good' | 'warning' | 'danger' | 'muted';

export interface Status {
  label: string;
  tone: Tone;
}
