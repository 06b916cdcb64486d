import { checkSheet } from '@yardline/domain/import-rows';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readSheet } from './read';
import { csvLines } from './write';

const VIN = 'WVWZZZ1KZBW000001';
const OTHER_VIN = 'WVWZZZ1KZBW000002';
const YARD = { id: '00000000-0000-4000-8000-000000000001', name: 'Zürich North' };
const READY = { id: '00000000-0000-4000-8000-000000000002', name: 'Ready' };

const check = (file) =>
  checkSheet(readSheet(Buffer.from(file)), { location_id: [YARD], stage_id: [READY], customer_org_id: [] });
const vehicles = (file) => check(file).valid_rows.map(({ row, ...vehicle }) => vehicle);

describe('a file as people save it', () => {
  const clean = `vin,make,model,mileage\n${VIN},Citroën,"C3, Feel",45000\n${OTHER_VIN},Škoda,Fabia,12\n`;
  const semicolons = `VIN;Merk;Model;Km-stand\r\n${VIN};Citroën;C3, Feel;45.000\r\n${OTHER_VIN};Škoda;Fabia;12`;

  it.each([
    ['plain', clean],
    ['with a byte-order mark', `\uFEFF${clean}`],
    ['in UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le')],
    ['in Windows-1252', Buffer.from(clean.replace('Š', '\x8a'), 'latin1')],
    ['with semicolons', semicolons],
    ['with tabs', semicolons.replaceAll(';', '\t')],
    ['with mixed line ends', clean.replace('\n', '\r').replace('\n', '\r\n')],
    ['under a title', `Stock list, by VIN\n\n${semicolons}`],
    ['with empty rows', clean.replaceAll('\n', '\n\n,,,\n')],
    ['with a separator after each row', clean.replace(/(\d)\n/g, '$1,\n')],
    ['with its header repeated', `${clean}vin,make,model,mileage\n`],
  ])('reads the same %s', (_, file) => {
    expect(check(file).error_rows).toEqual([]);
    expect(vehicles(file)).toEqual([
      { vin: VIN, make: 'Citroën', model: 'C3, Feel', mileage_km: 45000 },
      { vin: OTHER_VIN, make: 'Škoda', model: 'Fabia', mileage_km: 12 },
    ]);
  });

  it('numbers rows as a spreadsheet shows them', () => {
    const { error_rows } = check(`sep=;\nStock\n\nvin;model\n${VIN};"two\nlines"\n\nSHORT;Golf`);
    expect(error_rows).toEqual([
      { row: 6, vin: 'SHORT', errors: ['VIN: A VIN has 17 characters; this has 5'] },
    ]);
  });
});

describe('columns', () => {
  it('matches French headers, ignores a bare price and closes a gap in a VIN', () => {
    const file = 'ville,Année,marque,MODÈLE,km,vin,prix\nLaval,2024,Kia,Rio,800,wvwzzz1kz bw000001,9000';
    expect(vehicles(file)).toEqual([{ vin: VIN, year: 2024, make: 'Kia', model: 'Rio', mileage_km: 800 }]);
    expect(check(file).columns.at(-1)).toEqual({
      header: 'prix',
      field: null,
      note: expect.stringMatching(/either/),
    });
  });

  it('matches German headers, with a date as the year and both prices', () => {
    expect(
      vehicles(
        `Erstzulassung,Fahrgestellnummer,Einkaufspreis (CHF),Verkaufspreis\n2020-05-15,${VIN},18000,24900`,
      ),
    ).toEqual([{ vin: VIN, year: 2020, purchase_price: '18000.00', sale_price: '24900.00' }]);
  });

  it.each(['miles', 'Odometer (mi)', 'mileageMiles'])(
    'converts a column named %s, and takes NULL as empty',
    (header) => {
      const file = `vin,${header},msrp,selling_price\n${VIN},100,30000,NULL`;
      expect(check(file).mileage_unit).toBe('miles');
      expect(vehicles(file)).toEqual([{ vin: VIN, mileage_km: 161 }]);
    },
  );

  it('takes the unit from a row of units', () => {
    const file = `vin,odometer\n,(miles)\n${VIN},100`;
    expect(check(file)).toMatchObject({ valid_rows: [{ row: 3, mileage_km: 161 }], error_rows: [] });
  });

  it('reads a file of VINs alone', () => {
    expect(vehicles(`VIN\n${VIN}`)).toEqual([{ vin: VIN }]);
  });

  it('prefers the better of two columns for a field, and says so', () => {
    const file = `first registration,year,vin\n2021-01-04,2020,${VIN}`;
    expect(vehicles(file)).toEqual([{ vin: VIN, year: 2020 }]);
    expect(check(file).columns[0].note).toBe('Column B is used for this');
  });

  it('takes a status or stage only if the whole column is ours', () => {
    const file = (status) => `vin,status,stage\n${VIN},In stock,ready\n${OTHER_VIN},${status},`;
    expect(vehicles(file('returned'))).toEqual([
      { vin: VIN, status: 'in_stock', stage_id: READY.id },
      { vin: OTHER_VIN, status: 'returned' },
    ]);
    expect(vehicles(file('Sold'))).toEqual([{ vin: VIN, stage_id: READY.id }, { vin: OTHER_VIN }]);
    expect(check(file('Sold')).columns[1].note).toBe('“Sold” is not a Yardline status');
  });
});

describe('rows', () => {
  it('names an unknown location', () => {
    const { valid_rows, error_rows } = check(`vin,location\n${VIN},zurich north\n${OTHER_VIN},Basel`);
    expect(valid_rows).toEqual([{ row: 2, vin: VIN, location_id: YARD.id }]);
    expect(error_rows[0].errors).toEqual(['Location: “Basel” does not name one of your locations']);
  });

  it('refuses a repeated VIN from its second row on', () => {
    const { valid_rows, error_rows } = check(`vin\n${VIN}\n${VIN.toLowerCase()}\n${VIN}`);
    expect(valid_rows).toHaveLength(1);
    expect(error_rows.map(({ row, errors }) => [row, ...errors])).toEqual([
      [3, 'VIN: Already on row 2 of this file'],
      [4, 'VIN: Already on row 2 of this file'],
    ]);
  });

  it('gives every reason of a row', () => {
    expect(check('vin,year,km,sale price\n,soon,-4,-1').error_rows[0].errors).toEqual([
      expect.stringContaining('Year: “soon”'),
      'VIN: Enter the VIN',
      'Mileage: Must be 0 or more',
      'Sale price: Must be 0 or more',
    ]);
  });

  it('refuses a row in which an unquoted comma has split a number', () => {
    const { valid_rows, error_rows } = check(`vin,km,sale price\n${VIN},12,500,\n${OTHER_VIN},7,`);
    expect(valid_rows.map(({ vin }) => vin)).toEqual([OTHER_VIN]);
    expect(error_rows[0].errors[0]).toMatch(/^4 values under 3 headers/);
  });
});

describe('a file that cannot be imported', () => {
  it.each([
    ['is empty', ' \n', /empty/],
    ['has no VIN column', 'plate,make\nAB12,Kia', /No VIN column.*plate,make/],
    ['has only a header', 'vin,make\n,\n', /no vehicles/],
    ['is a workbook', 'PK\x03\x04 and so on', /Excel workbook/],
    ['has an open quote', `vin,model\n${VIN},"Golf\n${OTHER_VIN},Polo`, /Row 2 has a quotation mark/],
    ['has 5,001 rows', `vin\n${`${VIN}\n`.repeat(5001)}`, /at most 5,000 rows/],
    ['is too wide', `vin\n${','.repeat(2000)}`, /Row 2 has more than 1024 columns/],
    ['is one endless line', `vin\n${','.repeat(1e6)}`, /Line 2 is too long/],
  ])('says so when it %s', (_, file, message) => expect(() => check(file)).toThrow(message));

  it('is not one of exactly 5,000 rows', () => {
    expect(readSheet(Buffer.from(`vin\n${`${VIN}\n\n`.repeat(5000)}`)).rows).toHaveLength(5000);
  });
});

describe('written files', () => {
  it('hold no formula, whichever separator a spreadsheet splits on', () => {
    expect(csvLines([['=1+1', '+AB12', '-x', '@x', 'a;=1', 7, null]])).toBe(
      `'=1+1,'+AB12,'-x,'@x,"a;=1",7,\r\n`,
    );
  });

  it('read back unchanged', () => {
    const piece = fc.constantFrom(...`'"=+-@,;|\n aë1`, 'NULL', 'n/a');
    const text = fc.string({ unit: piece, maxLength: 6 }).map((cell) => cell.trim());
    fc.assert(
      fc.property(text, (model) => {
        const file = csvLines([
          ['model', 'vin'],
          [model, VIN],
        ]);
        expect(readSheet(Buffer.from(file)).rows[0].cells).toEqual([model, VIN]);
      }),
      { seed: 6, numRuns: 1000 },
    );
  });
});
