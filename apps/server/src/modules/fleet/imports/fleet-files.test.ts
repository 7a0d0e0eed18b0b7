import { describe, expect, it } from 'vitest';
import { FileProblem, type FileProblemDetails } from '../../../platform/files';
import { readFleetFile } from './read-fleet-file';

const readFile = (file) => readFleetFile(Buffer.from(file), { lat: 40.42, lng: -3.7 });
const read = async (file) => (await readFile(file)).vehicles;

async function problemWith(file: string | Buffer): Promise<FileProblemDetails> {
  try {
    await read(file);
  } catch (error) {
    if (error instanceof FileProblem) return error.details;
  }
  throw new Error('Expected the file to be refused');
}

const HEADER = 'plate,type,lat,lng\n';
const PLAIN = `${HEADER}0012 MÖB,scooter,40.41,-3.71\nB7,bike,40.43,-3.69\n`;
const VEHICLES = [
  { plate: '0012 MÖB', type: 'scooter', lat: 40.41, lng: -3.71 },
  { plate: 'B7', type: 'bike', lat: 40.43, lng: -3.69 },
];

describe('a fleet file as spreadsheets save it', () => {
  const continental = PLAIN.replaceAll(',', ';').replaceAll('.', ',');

  it.each([
    ['commas', PLAIN],
    ['semicolons and decimal commas', continental],
    ['quoted decimal commas', PLAIN.replace(/(-?\d+)\.(\d+)/g, '"$1,$2"')],
    ['a byte-order mark and CRLF', `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}`],
    ['tabs in UTF-16', Buffer.from(`\uFEFF${PLAIN.replaceAll(',', '\t')}`, 'utf16le')],
    ['a title row', `Fleet, March, all depots\n;;;\n${continental}`],
    ['empty rows', PLAIN.replaceAll('\n', '\n\n , ,,\n')],
    ['other header spellings', PLAIN.replace(HEADER, ' PLATE ,Vehicle type,Latitude,lon\n')],
    ['other type names', PLAIN.replace('scooter', 'Moped').replace('bike', 'BICYCLE')],
    ['untidy plates', PLAIN.replace('0012 MÖB', ' 0012\u00A0 MÖB')],
    ['typographic minus signs', PLAIN.replaceAll('-', '−')],
    [
      'more columns, in another order',
      'lng,note,lat,type,plate\n-3.71,"a\nb",40.41,scooter,0012 MÖB\n-3.69,,40.43,bike,B7',
    ],
  ])('is read with %s', async (_, file) => {
    expect(await read(file)).toEqual(VEHICLES);
  });
});

describe('a fleet file with boxes', () => {
  const BOXES = 'plate,type,imei,profile\n';
  const withImei = (imei) => `${BOXES}A,moped,${imei},askoll`;

  it.each([
    [
      'English',
      'Number plate;Vehicle type;Model;Frame number;Box IMEI;Profile',
      'Electric moped',
      'e-bike',
    ],
    [
      'Spanish',
      'Matrícula;Tipo de vehículo;Modelo;Nº de bastidor;IMEI;Perfil',
      'Ciclomotor',
      'Bicicleta eléctrica',
    ],
    [
      'French',
      'Plaque d’immatriculation;Type de véhicule;Modèle;N° de châssis;IMEI;Profil',
      'Cyclomoteur',
      'Vélo électrique',
    ],
    [
      'Italian',
      'TARGA;Tipo veicolo;Modello;Numero di telaio (VIN);IMEI;Profilo',
      'Motorino',
      'Bici',
    ],
  ])('is read in %s', async (_, header, moped, bike) => {
    const rows = [
      `A;${moped};eS2;zeh 01;356307042441013;Askoll`,
      `B;${bike};;-;356307042441021;outputs`,
    ];
    expect(await read([header, ...rows].join('\n'))).toEqual([
      {
        plate: 'A',
        type: 'scooter',
        model: 'eS2',
        vin: 'ZEH01',
        imei: '356307042441013',
        profile: 'askoll',
      },
      { plate: 'B', type: 'bike', imei: '356307042441021', profile: 'outputs' },
    ]);
  });

  it.each([
    '35-630704-244101-3',
    "'356307042441013",
    '"=""356307042441013"""',
    '356307042441013.0',
    '"356,307,042,441,013"',
    '3.56307042441013E+14',
  ])('takes the IMEI %s', async (imei) => {
    expect(await read(withImei(imei))).toMatchObject([{ imei: '356307042441013' }]);
  });

  it('names every column that it ignores', async () => {
    const file = 'plate,Colour,type,,imei,profile,,IMSI\nA,red,moped,x,356307042441013,askoll,,';
    expect((await readFile(file)).ignoredColumns).toEqual(['Colour', 'column 4', 'IMSI']);
  });

  it.each([
    ['a rounded IMEI', withImei('3.56E+14'), /IMEI "3.56E\+14" was rounded/],
    ['one with a decimal comma', withImei('"3,56307E+14"'), /was rounded/],
    [
      'a repeated IMEI',
      `${withImei('356307042441013')}\nB,moped,356307042441013,askoll`,
      /row 3, IMEI \d+ is also in row 2/,
    ],
    ['a missing profile', `${BOXES}A,moped,356307042441013,`, /an IMEI needs a profile/],
    ['an unknown profile', `${BOXES}A,moped,356307042441013,niu`, /"niu" is not one of askoll/],
    ['neither a box nor a place', `${BOXES}A,moped,,`, /lat is missing/],
    ['a word in place of a VIN', `${HEADER.trim()},vin\nA,bike,40.4,-3.7,unknown`, /VIN "unknown"/],
    ['a kick scooter', `${HEADER}A,patinete,40.4,-3.7`, /type "patinete"/],
    ['a legacy heading', Buffer.from('Matrícula,tipo,imei', 'latin1'), /Missing: plate.*CSV UTF-8/],
  ])('is refused for %s', async (_, file, cause) => {
    expect((await problemWith(file)).message).toMatch(cause);
  });
});

describe('a refused fleet file', () => {
  it('names each bad row by its number in the spreadsheet', async () => {
    const rows = [
      'A,car,40.4,-3.7',
      '',
      'B,bike,,-3.7',
      'C,bike,-3.7,40.4',
      'D,bike,40.4,-3.7',
      'd,bike,40.4,-3.7',
      'E,bike,40,4,-3,7',
      ',bike,0x28,-3.7',
    ];
    const { message, fields } = await problemWith(`My fleet\n${HEADER}${rows.join('\n')}`);
    expect(fields).toEqual({
      'row 3': 'type "car" is not scooter, moped, bike or bicycle',
      'row 5': 'lat is missing',
      'row 6': expect.stringContaining('look swapped') as string,
      'row 8': 'plate d is also in row 7',
      'row 9': expect.stringContaining('more cells than the header') as string,
      'row 10': 'plate is missing, and lat "0x28" is not a number of degrees from -90 to 90',
    });
    expect(message).toMatch(/row 3.*row 5.*row 6.*row 8.*row 9.*row 10/);
  });

  it.each([
    ['a missing column', 'plate;type;lat\nA;bike;40', /Missing: lng/],
    ['a repeated column', 'plate,type,lat,lng,lon\n', /more than one lng/],
    ['a broken workbook', 'PK\u0003\u0004plate,type,lat,lng', /workbook.*CSV UTF-8/],
    ['a row by its number under a hidden sep= line', `sep=,\n${HEADER}A,car,40.4,-3.7`, /row 2,/],
    ['a legacy degree sign', Buffer.from(`${HEADER}A,bike,40.4°,-3.7`, 'latin1'), /lat.*CSV UTF-8/],
    ['nothing but a sep= line', 'sep=;\n', /needs a header row/],
    ['no vehicles', HEADER, /no vehicles/],
    ['an unclosed quote', `${HEADER}"A,bike,40.4,-3.7\nB,bike,40.4,-3.7`, /row 2, a quote/],
    ['a legacy encoding', Buffer.from(PLAIN, 'latin1'), /row 2.*CSV UTF-8/],
    [
      'a plate turned into a number',
      `${HEADER}1.23E+11,bike,40.4,-3.7`,
      /format the column as text/,
    ],
  ])('names %s', async (_, file, cause) => {
    expect((await problemWith(file)).message).toMatch(cause);
  });

  it('has more than 50,000 rows', async () => {
    const rows = Array.from({ length: 50_000 }, (_, number) => `P${number},bike,40.4,-3.7\n`).join(
      '',
    );
    expect(await read(HEADER + rows)).toHaveLength(50_000);
    expect((await problemWith(`${HEADER}${rows}X,bike,40.4,-3.7`)).code).toBe('too_large');
  });
});
