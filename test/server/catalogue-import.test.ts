import { LIMITS } from '@superapp/domain/limits.ts';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send } = server;

const createStaff = async (items = []) => (await server.createMerchant({ items })).staff;
const importFile = async (staff, content, query = {}) =>
  (await send(staff, 'POST /merchant/items/import', { body: Buffer.from(content), query })).body;
const listItems = async (staff) => (await call(staff, 'GET /merchant/items', { query: { limit: 100 } })).items;
const createWorkbook = (rows) => writeExcelFile(rows).toBuffer();

const PLAIN_CSV = 'Sección,Nombre,Precio\nBebidas,Piña,12.50\nPlatos,Paella,1234.00\n';
const WORKBOOK_ROWS = [
  ['Menú de enero'],
  [],
  ['PRECIO', 'Categoría', 'Producto'],
  [12.500000000000002, 'Bebidas', 'Piña'],
  [],
  ['L 1,234', 'Platos', 'Paella'],
];

test.each([
  ['commas', PLAIN_CSV],
  ['English headers in another order and case', 'PRICE,item name,Category\n12.5,Piña,Bebidas\n"1,234",Paella,Platos'],
  [
    'a title, semicolons and decimal commas',
    'Lista de precios, enero;;\r\n;;\r\nseccion;nombre;precio (L)\r\nBebidas;Piña;12,50\r\n;;\r\n\r\nPlatos;Paella;1.234,00\r\n',
  ],
  ['tabs and currency symbols', 'section\tname\tprice\nBebidas\t Piña \tL. 12.50\nPlatos\tPaella\t1 234,00 HNL'],
  [
    'a separator line and a repeated header',
    'sep=|\nsection|name|price\nBebidas|Piña|12.50\nsection|name|price\nPlatos|Paella|1234',
  ],
  [
    'an inventory export',
    'Código,Descripción,Departamento,Precio costo,Precio venta\n1,Piña,Bebidas,9,12.50\n2,Paella,Platos,900,1234',
  ],
  [
    'scientific format and a total row',
    'section,name,price\nBebidas,Piña,1.25E+01\nPlatos,Paella,1.234E+03\nTotal,,1246.50',
  ],
  ['Windows-1252', Buffer.from(PLAIN_CSV, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${PLAIN_CSV}`, 'utf16le')],
  ['decomposed accents after a byte order mark', `\ufeff${PLAIN_CSV.normalize('NFD')}`],
  ['xlsx', await createWorkbook(WORKBOOK_ROWS)],
  [
    'xlsx with a cover sheet',
    await createWorkbook([
      { sheet: 'Notas', data: [['Precios']] },
      { sheet: 'Menú', data: WORKBOOK_ROWS },
    ]),
  ],
])('reads %s', async (_name, content) => {
  const staff = await createStaff();
  expect(await importFile(staff, content)).toMatchObject({ createdCount: 2, errorCount: 0 });
  expect(await listItems(staff)).toMatchObject([
    { section: 'Bebidas', name: 'Piña', price: 1250, description: '', inStock: true, ageRestricted: false },
    { section: 'Platos', name: 'Paella', price: 123_400 },
  ]);
});

test('a preview writes nothing, and concurrent imports of one file create each item once', async () => {
  const staff = await createStaff([{ section: 'BEBIDAS.', name: 'Piña', price: 1000 }]);
  expect(await importFile(staff, PLAIN_CSV, { dryRun: true })).toMatchObject({
    createdCount: 1,
    updatedCount: 1,
    unchangedCount: 0,
    changes: [
      { row: 2, section: 'BEBIDAS.', price: 1250, previousPrice: 1000 },
      { row: 3, name: 'Paella', previousPrice: null },
    ],
  });
  expect(await listItems(staff)).toMatchObject([{ price: 1000 }]);
  const results = await runConcurrently(3, () => importFile(staff, PLAIN_CSV));
  expect(results.map(({ unchangedCount }) => unchangedCount).sort()).toEqual([0, 2, 2]);
  expect(await listItems(staff)).toMatchObject([{ price: 1250 }, { price: 123_400 }]);
});

test('absent columns keep their values, and changed options keep their ids', async () => {
  const staff = await createStaff();
  await importFile(
    staff,
    'section,name,price,description,stock,18+,options\nBar,Ron,90,Añejo,0,sí,Tamaño [1]: Sencillo; Doble +40',
  );
  const [item] = await listItems(staff);
  expect(item).toMatchObject({
    description: 'Añejo',
    inStock: false,
    ageRestricted: true,
    optionGroups: [{ name: 'Tamaño', minSelections: 1, maxSelections: 1 }],
    options: [
      { name: 'Sencillo', priceDelta: 0 },
      { name: 'Doble', priceDelta: 4000 },
    ],
  });

  expect(await importFile(staff, 'section,name,price,proveedor\nBar,Ron,95,ACME')).toMatchObject({
    updatedCount: 1,
    ignoredColumns: ['proveedor'],
  });
  expect(await listItems(staff)).toEqual([{ ...item, price: 9500 }]);
  await importFile(staff, 'section,name,price,existencia,opciones\nBar,Ron,90,24,"Tamaño [1-1]: Doble +45,50"');
  expect(await listItems(staff)).toEqual([
    { ...item, inStock: true, options: [{ ...item.options[1], priceDelta: 4550 }] },
  ]);
});

test('one invalid row imports nothing, and every error has its row and column', async () => {
  const staff = await createStaff();
  const content = [
    'Menú',
    'Sección,Nombre,Precio,Disponible,Opciones',
    'A,Bueno,10',
    '',
    ',Sin sección,10',
    'A,Ambiguo,1.234',
    'A,Dólares,US$5',
    'A,Negativo,-5,quizá',
    'a,BUENO,11',
    `A,${'x'.repeat(81)},99999999999`,
    'A,Opciones,10,sí,Tamaño [2-2]: Único',
    'A,Coma,10,50,sí,,de más',
  ].join('\n');
  const expectedErrors = [
    { row: 5, column: 'Sección', code: 'required' },
    { row: 6, column: 'Precio', code: 'price_ambiguous', value: '1.234' },
    { row: 7, column: 'Precio', code: 'price_foreign_currency' },
    { row: 8, column: 'Precio', code: 'price_invalid' },
    { row: 8, column: 'Disponible', code: 'boolean_invalid', value: 'quizá' },
    { row: 9, column: 'Nombre', code: 'duplicate', otherRow: 3 },
    { row: 10, column: 'Nombre', code: 'too_long', limit: 80 },
    { row: 10, column: 'Precio', code: 'price_too_high' },
    { row: 11, column: 'Opciones', code: 'options_invalid' },
    { row: 12, column: '', code: 'extra_cells' },
  ];
  expect(await importFile(staff, content, { dryRun: true })).toMatchObject({ errorCount: 10, errors: expectedErrors });
  expect(await importFile(staff, content)).toMatchObject({
    code: 'import_rows_invalid',
    details: { errors: expectedErrors },
  });
  expect((await call(staff, 'GET /merchant/sections')).items).toEqual([]);
});

/** In the central directory of a zip file, the decompressed size of an entry starts 22 bytes before its name. */
async function createWorkbookWithDeclaredSize(worksheetBytes) {
  // The incompressible padding keeps the declared size within DEFLATE's maximum ratio.
  const file = Buffer.from(await editWorksheet((xml) => xml + randomBytes(100_000).toString('hex')));
  file.writeUInt32LE(worksheetBytes, file.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
  return file;
}

async function editWorksheet(editXml) {
  const parts = unzipSync(await createWorkbook(WORKBOOK_ROWS));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(editXml(strFromU8(parts[path]))) }, { level: 1 });
}

test.each([
  ['an empty file', () => '', 'spreadsheet_header_missing'],
  ['a file without prices', () => 'section,name\nA,B', 'spreadsheet_header_missing'],
  ['two price columns', () => 'section,name,price,Price\nA,B,1,2', 'spreadsheet_header_repeated'],
  ['an unclosed quote', () => 'section,name,price\nA,"B,1\nA,C,2', 'spreadsheet_quote_unclosed'],
  ['a binary file', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'spreadsheet_unreadable'],
  [
    'a truncated workbook',
    async () => (await createWorkbook(WORKBOOK_ROWS)).subarray(0, 900),
    'spreadsheet_unreadable',
  ],
  [
    'too many rows',
    () => `section,name,price\n${'A,B,1\n'.repeat(LIMITS.spreadsheetRows + 1)}`,
    'spreadsheet_too_large',
  ],
  ['too many empty lines', () => PLAIN_CSV + ',,\n'.repeat(5 * LIMITS.spreadsheetRows), 'spreadsheet_too_large'],
  ['too many bytes', () => Buffer.alloc(LIMITS.spreadsheetBytes + 1), 'payload_too_large'],
  [
    'a workbook above the decompressed limit',
    () => createWorkbookWithDeclaredSize(LIMITS.spreadsheetDecompressedBytes),
    'spreadsheet_too_large',
  ],
  [
    'a workbook with a value in its last cell',
    () =>
      editWorksheet((xml) => xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&')),
    'spreadsheet_too_large',
  ],
])('refuses %s', async (_name, createContent, code) => {
  expect((await importFile(await createStaff(), await createContent())).code).toBe(code);
});

test.each(['es', 'en'])(
  'the template imports, and an export in %s has no formula and imports unchanged',
  async (language) => {
    const staff = await createStaff([{}, {}]);
    const template = await call(staff, 'GET /merchant/items/template', { query: { language } });
    expect(await importFile(staff, template)).toMatchObject({ createdCount: 2 });

    const { id: sectionId } = await call(staff, 'POST /merchant/sections', { body: { name: '=SUM(A1)' } });
    const textArbitrary = fc
      .string({ unit: fc.constantFrom(...'=+-@\'",;|:[]\\\n\t 1añ🌮'), maxLength: 12 })
      .filter((text) => text.trim() !== '');
    for (const [name, description, groupName, optionName] of fc.sample(fc.tuple(...Array(4).fill(textArbitrary)), {
      seed: 1,
      numRuns: 40,
    })) {
      const optionGroups = [{ id: 'g', name: groupName, minSelections: 0, maxSelections: 3 }];
      const options = [{ id: 'o', groupId: 'g', name: optionName, priceDelta: 5 }];
      await call(staff, 'POST /merchant/items', {
        body: { sectionId, name, description, price: 123_456, optionGroups, options },
      });
    }
    const items = await listItems(staff);
    const exportedFile = await call(staff, 'GET /merchant/items/export', { query: { language } });
    expect(
      parse(exportedFile, { bom: true })
        .flat()
        .filter((cell) => /^[=+\-@]/.test(cell) && !/^-\d+$/.test(cell)),
    ).toEqual([]);
    expect(await importFile(staff, exportedFile)).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 44,
    });
    expect(await listItems(staff)).toEqual(items);
  },
);
