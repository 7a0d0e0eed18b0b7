import type { VehicleType } from '@scooter/core';

// The words of a fleet file in English, Spanish, French and Italian.

export const COLUMNS = ['plate', 'type', 'lat', 'lng', 'model', 'vin', 'imei', 'profile'] as const;
export type Column = (typeof COLUMNS)[number];

const HEADINGS: Record<Column, string> = {
  plate:
    'plate numberplate licenceplate licenseplate registration matricula placa immatriculation immat plaque plaqueimmatriculation targa',
  type: 'type tipo tipologia',
  lat: 'lat latitude latitud latitudine',
  lng: 'lng lon long longitude longitud longitudine',
  model: 'model modelo modele modello',
  vin: 'vin frame chassis bastidor cadre telaio',
  imei: 'imei',
  profile: 'profile perfil profil profilo',
};

const TYPE_NAMES: Record<VehicleType, string> = {
  scooter: 'scooter escooter moped emoped escuter ciclomotor moto cyclomoteur ciclomotore motorino',
  bike: 'bike ebike bicycle bici bicicleta velo vae bicyclette bicicletta',
};

/** As in "Nº de bastidor", "Type de véhicule" and "Bici elettrica". */
const FILLERS = new Set(
  [
    'number no n numero num nr of de del d du di della',
    'vehicle vehiculo vehicule veicolo box',
    'electric electrico electrica electrique elettrico elettrica',
  ].flatMap((words) => words.split(' ')),
);

/** Without case, accents, punctuation, a remark in brackets, or words that add nothing. */
function essenceOf(text: string): string {
  const words = text
    .replace(/[º°]|\([^()]*\)/g, ' ')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .split(/[^\p{L}\d]+/u);
  return words
    .filter((word) => !FILLERS.has(word))
    .join('')
    .replace(/^vehicle|^number|number$/g, '');
}

function readerOf<Meaning extends string>(
  words: Record<Meaning, string>,
): (text: string) => Meaning | undefined {
  const meanings = new Map(
    Object.entries<string>(words).flatMap(([meaning, list]) =>
      list.split(' ').map((word) => [word, meaning as Meaning]),
    ),
  );
  return (text) => meanings.get(text) ?? meanings.get(essenceOf(text));
}

export const columnHeaded = readerOf(HEADINGS);
export const typeNamed = readerOf(TYPE_NAMES);
