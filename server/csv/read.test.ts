import { checkSheet } from '@yardline/domain/import-rows';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readSheet } from './read';
import { csvLines } from './write';

const VIN = 'WVWZZZ1KZBW000001';
const OTHER_VIN = 'WVWZZZ1KZBW000002';
const YARD = { id: '00000000-0000-4000-8000-000000000001', name: 'Zürich North' };
const READY = { id: '00000000-0000-4000-8000-000000000002', name: 'Ready' };
const LEASE = { id: '00000000-0000-4000-8000-000000000003', name: 'Lease Co' };
const CHOICES = { location_id: [YARD], stage_id: [READY], customer_org_id: [LEASE] };

const check = (file, currency = 'CHF') => checkSheet(readSheet(Buffer.from(file)), { ...CHOICES, currency });
/** A file with a VIN column and this one. */
const column = (header: string, ...cells: string[]) =>
  [`vin;${header}`, ...cells.map((cell, index) => `WVWZZZ1KZBW00000${index};${cell}`)].join('\n');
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
      example: '9000',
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

  const fieldsOf = (file) => check(file).columns.map(({ field }) => field);

  it.each([
    ['Reg. number', 'AB12', 'plate'],
    ['Current location', 'Zürich North', 'location_id'],
    ['Purchase price excl. VAT', '8000', 'purchase_price'],
    ['Model year (built)', '2020', 'year'],
    ['Kilometerstand bei Ankunft', '100', 'mileage_km'],
    ['Registration expiry', '2027-01-01', null],
    ['Registration', '15.05.2020', null],
    ['Registration', '12-345-67', 'plate'],
    ['Registration year', '2020', 'year'],
    ['Manufacturer warranty', 'Yes', null],
    ['Purchase price VAT', '1680', null],
    ['Purchase price VAT amount (EUR)', '1680', null],
    ['Purchase price VAT included', '9680', 'purchase_price'],
    ['Sale price discount', '500', null],
    ['Registration city', 'Paris', null],
    ['Miles per gallon', '41', null],
    ['Mileage (x1000)', '45', null],
    ['Model code', 'G20', null],
    ['Modelling', 'x', null],
    ['Site manager', 'Anna', null],
  ])('reads %s with the value %s as %s', (header, cell, field) => {
    expect(fieldsOf(`vin,${header}\n${VIN},${cell}`)).toEqual(['vin', field]);
  });

  it('matches the start of a header only when no better header does, and says so', () => {
    expect(fieldsOf(`vin,sale price net,sale price\n${VIN},1,2`)).toEqual(['vin', null, 'sale_price']);
    expect(check(`vin,sale price net\n${VIN},1`).columns[1].note).toMatch(/by the start of its name/);
  });

  it('does not take a title that starts with VIN for the header', () => {
    expect(check(`VIN list,,\nVIN\n${VIN}`)).toMatchObject({ valid_rows: [{ row: 3 }], error_rows: [] });
  });

  it.each([
    ['status', 'In stock', { status: 'in_stock' }, 'Status: “Typo” is not a Yardline status'],
    ['stage', 'ready', { stage_id: READY.id }, 'Stage: “Typo” does not name one of your stages'],
    [
      'customer',
      'Lease Co',
      { customer_org_id: LEASE.id },
      'Customer: “Typo” does not name one of your customers',
    ],
  ])(
    'makes a row error of a stray cell in a %s column that is mostly ours',
    (header, ours, stored, error) => {
      const file = column(header, ours, 'Typo', ours, '');
      expect(vehicles(file)).toMatchObject([stored, stored, {}]);
      expect(check(file).error_rows).toMatchObject([{ row: 3, errors: [error] }]);
    },
  );

  it('ignores a status column that is mostly not ours, and says so', () => {
    const { columns, valid_rows } = check(column('status', 'Sold', 'In stock', 'Reserved'));
    expect(columns[1]).toMatchObject({ field: null, note: '“Sold” is not a Yardline status' });
    expect(valid_rows.map(({ status }) => status)).toEqual([undefined, undefined, undefined]);
  });

  it('says when it assumes kilometres', () => {
    expect(check(column('Mileage', '100')).columns[1].note).toMatch(/read as km/);
    expect(check(column('Mileage (km)', '100')).columns[1].note).toBeNull();
  });

  it('takes the unit from a column of units, and not from a column of states', () => {
    const mileages = (header) =>
      vehicles(`vin,odometer,${header}\n${VIN},100,MI\n${OTHER_VIN},100,km`).map((car) => car.mileage_km);
    expect(mileages('odometer unit')).toEqual([161, 100]);
    expect(mileages('state')).toEqual([100, 100]);
  });
});

describe('amounts', () => {
  const prices = (file) => vehicles(file).map(({ sale_price }) => sale_price);

  it.each([
    ['12500.50', '826.446'],
    ['12.500,50', '826,446'],
    ['12500.50', '18.500'],
  ])('beside %s, %s is a row error and not a guess', (clear, doubtful) => {
    const { valid_rows, error_rows } = check(column('Sale price', clear, doubtful));
    expect(valid_rows).toMatchObject([{ sale_price: '12500.50' }]);
    expect(error_rows).toMatchObject([
      { row: 3, errors: [expect.stringContaining(`“${doubtful}” is unclear`)] },
    ]);
  });

  it('learns the decimal mark from the other price too, and from a mileage for a mileage', () => {
    expect(check(`vin,purchase price,sale price\n${VIN},826.446,999.95`).error_rows).toHaveLength(1);
    expect(check(column('km', '12345.6', '826.446')).error_rows).toMatchObject([{ row: 3 }]);
  });

  it('are thousands when the other mark stands before decimals', () => {
    expect(prices(column('Sale price', '12.500,50', '826.446'))).toEqual(['12500.50', '826446.00']);
  });

  it('are thousands when no cell has decimals, which the preview says', () => {
    const file = column('Sale price', '900', '18.500');
    expect(prices(file)).toEqual(['900.00', '18500.00']);
    expect(check(file).columns[1].note).toBe('“18.500” is read as 18500');
  });

  it.each([
    ['the header', `vin,Sale price (GBP)\n${VIN},100`, 'GBP'],
    ['a sign in the header', `vin,Sale price £\n${VIN},100`, '£'],
    ['a longer header', `vin,Sale price net JPY\n${VIN},100`, 'JPY'],
    ['a row of units', `vin,Sale price\n,(USD)\n${VIN},100`, 'USD'],
    ['the cells', `vin,Sale price\n${VIN},€ 100`, '€'],
    ['a column of currencies', `vin,Sale price,Currency\n${VIN},100,Euro`, 'EUR'],
  ])('are left out when %s names another currency', (_, file, currency) => {
    expect(vehicles(file)).toEqual([{ vin: VIN }]);
    expect(check(file).columns[1].note).toBe(`It is in ${currency}, and your prices are in CHF`);
  });

  it('come from the column in our currency, and a stray currency is a row error', () => {
    expect(prices(`vin,Sale price EUR,Sale price CHF\n${VIN},100,95`)).toEqual(['95.00']);
    const stray = check(column('Sale price', 'Fr. 100', '£100', '100'));
    expect(stray.error_rows).toMatchObject([{ row: 3, errors: ['Sale price: “£100” is not in CHF'] }]);
  });

  it.each([
    ['CAD', '$100', '100.00'],
    ['CAD', '100 $ CAD', '100.00'],
    ['CAD', 'US$100', undefined],
    ['SEK', '100 kr', '100.00'],
    ['AED', 'AED 100', '100.00'],
    ['EUR', '$100', undefined],
  ])('for a company in %s, %s is %s', (currency, cell, price) => {
    expect(check(column('Sale price', cell), currency).valid_rows[0].sale_price).toBe(price);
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
