/** The trip or reservation that a rider asks for help with. */
export interface HelpSubject {
  kind: 'trip' | 'reservation';
  id: string;
  plate: string;
  at: string;
}
