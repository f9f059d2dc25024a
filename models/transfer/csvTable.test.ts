import {CsvError, MAX_ROW_COUNT, parseCsv, type CsvTable} from './csvTable';

const CLEAN =
  'Date,Spot,Notes\n2024-04-16,Pantín,"a, b\nc"\n2024-04-17,Mundaka,\n';

function parseText(text: string): CsvTable {
  return parseCsv(Buffer.from(text));
}

describe('parseCsv', () => {
  it.each([
    ['commas', CLEAN],
    ['semicolons', CLEAN.replace(/,(?! )/g, ';')],
    ['tabs', CLEAN.replace(/,(?! )/g, '\t')],
    ['a byte order mark', `\ufeff${CLEAN}`],
    ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
    ['a title', `My log; all of it\nSaved on,2024-05-01\n\n${CLEAN}`],
    ['empty rows', CLEAN.replace('\n2024-04-17', '\n\n,,\n2024-04-17')],
  ])('reads a file with %s', (_, text) => {
    const {headers, rows} = parseText(text);

    expect(headers).toEqual(['Date', 'Spot', 'Notes']);
    expect(rows.map(row => row.cells)).toEqual([
      ['2024-04-16', 'Pantín', 'a, b\nc'],
      ['2024-04-17', 'Mundaka', ''],
    ]);
  });

  it('counts titles, empty rows and quoted line breaks in line numbers', () => {
    const {rows} = parseText(`My log\n\n${CLEAN}`);

    expect(rows.map(row => row.line)).toEqual([4, 6]);
  });

  it('keeps the first row of a file without a header', () => {
    const {headers, rows} = parseText(
      '2024-04-16;Mundaka;1,5\n2024-04-17;Zarautz;2',
    );

    expect(headers).toEqual(['', '', '']);
    expect(rows).toHaveLength(2);
  });

  it('keeps the sessions of a file with a title and no header', () => {
    const {rows} = parseText(
      'My log\n2024-04-16;Mundaka;4\n2024-04-17;Zarautz;2',
    );

    expect(rows.map(row => row.cells[1])).toEqual(['Mundaka', 'Zarautz']);
  });

  it('keeps the rows above a later, wider header', () => {
    const {rows} = parseText(
      'Date,Spot\n2023-04-16,Mundaka\nDate,Spot,Rating\n2024-04-17,Zarautz,2',
    );

    expect(rows.map(row => row.line)).toEqual([2, 3, 4]);
  });

  it('adds a row of units to the header', () => {
    const table = parseText('Date,Rating,Height\n,-,[m]\n2024-04-16,4,1.2');

    expect(table).toMatchObject({
      headers: ['Date', 'Rating', 'Height (m)'],
      rows: [{line: 3}],
    });
  });

  it('drops a NUL character', () => {
    expect(parseText('Date,Notes\n2024-04-16,a\0b').rows[0].cells[1]).toBe(
      'ab',
    );
  });

  it('finds a header whose names are all unknown', () => {
    const {headers} = parseText('Logg\nDato;Sted\n2024-04-16;Hoddevik');

    expect(headers).toEqual(['Dato', 'Sted']);
  });

  it('accepts exactly MAX_ROW_COUNT rows', () => {
    const {rows} = parseText(`Date\n${'2024-04-16\n'.repeat(MAX_ROW_COUNT)}`);

    expect(rows).toHaveLength(MAX_ROW_COUNT);
  });

  it.each([
    ['Latin-1', Buffer.from(CLEAN, 'latin1'), new CsvError('not_utf8')],
    [
      'UTF-16',
      Buffer.from('Date\n2024-04-16', 'utf16le'),
      new CsvError('not_utf8'),
    ],
    ['a workbook', Buffer.from('PK\u0003\u0004'), new CsvError('workbook')],
    ['an empty file', Buffer.from(''), new CsvError('no_rows')],
    ['a header alone', Buffer.from('Date,Spot\n'), new CsvError('no_rows')],
    [
      'over 20 MB',
      Buffer.alloc(20 * 1024 * 1024 + 1),
      new CsvError('too_large'),
    ],
    [
      'too many rows',
      Buffer.from(`Date\n${'2024-04-16\n'.repeat(MAX_ROW_COUNT + 1)}`),
      new CsvError('too_many_rows'),
    ],
    [
      'an unclosed quote',
      Buffer.from('Date,Notes\n2024-04-16,"big\n2024-04-17,small\n'),
      new CsvError('broken_quotes', 2),
    ],
  ])('refuses %s', (_, bytes, expected) => {
    expect(() => parseCsv(bytes)).toThrow(expected);
  });
});
