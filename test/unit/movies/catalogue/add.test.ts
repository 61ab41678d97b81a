import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addFilms } from '../../../../scripts/catalogue/add';
import {
  readShards,
  writeShards,
} from '../../../../scripts/catalogue/shardFiles';
import { films } from '../../../stand-ins/movies';

const shelved = [
  films.alien,
  films.heat,
  { ...films.heat, id: 'tt9000001' },
  { ...films.up, id: 'up-2009' },
];
let folder;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'foyer-shards-'));
  writeShards(folder, shelved);
});
afterEach(() => rmSync(folder, { recursive: true }));

function add(csv) {
  writeFileSync(join(folder, 'list.csv'), csv);
  return addFilms(join(folder, 'list.csv'), folder);
}

const CLEAN =
  'imdb_id,title,year,genres,actors\ntt0054215,Psycho,1960,Horror|Sci-Fi,Zoë Ré|Al Bo\n';

test.each([
  ['as documented', CLEAN],
  [
    'by Excel in Europe',
    `\ufeff${CLEAN.replace(/,/g, ';').replace(/\n/g, '\r\n')}`,
  ],
  [
    'as Unicode text',
    Buffer.from(`\ufeff${CLEAN.replace(/,/g, '\t')}`, 'utf16le'),
  ],
  ['with a title and empty rows', `Club list\n\n${CLEAN},,,,\n`],
  ['from a chat', `\`\`\`csv\n${CLEAN}\`\`\`\n`],
  ['twice over', CLEAN + CLEAN],
  [
    'by hand',
    'Year, TITLE ,Cast,Genre,IMDb ID\n1960.0,Psycho,"Zoë Ré, Al Bo","horror, science fiction",54215',
  ],
])('a list saved %s puts one line on its year’s shard', async (_, csv) => {
  expect(await add(csv)).toBe('Added 1 film and updated 0 films.');
  expect(readFileSync(join(folder, '1960.json'), 'utf8')).toBe(
    '[\n["tt0054215","Psycho",1960,"","","","",0,"Horror|Sci-Fi","","Zoë Ré|Al Bo","",0,1,"","",""]\n]\n',
  );
});

test('a row updates the film it names, and its empty cells erase nothing', async () => {
  const csv =
    'imdb_id,title,year,director,poster\n,Alien,1979,,posters/alien.jpg\ntt1049413,Up,2009,,\n';
  expect(await add(csv)).toBe('Added 0 films and updated 2 films.');
  expect(readShards(folder)).toMatchObject([
    { ...films.alien, posterUrl: 'posters/alien.jpg' },
    shelved[1],
    shelved[2],
    films.up,
  ]);
  expect(await add(csv)).toBe('Added 0 films and updated 0 films.');
});

test('a list carries other titles, countries, the runtime and the labels', async () => {
  await add(
    'title,year,otherTitles,countries,runtime,acclaim,popularity,axes,audiences,tags\n' +
      'Charulata,1964,"চারুলতা|Wife, Lonely",in,117 min,8,"0,5","85,217,821",Canon|period,"quiet, longing"\n',
  );
  expect(readShards(folder)[0]).toMatchObject({
    otherTitles: ['চারুলতা', 'Wife, Lonely'],
    countries: ['IN'],
    runtime: 117,
    acclaim: 8,
    popularity: 0.5,
    axes: '85217821',
    audiences: ['canon', 'period'],
    tags: ['quiet', 'longing'],
  });
});

test.each([
  'runtime,long',
  'countries,France',
  'acclaim,10',
  'popularity,0',
  'axes,1234',
  'audiences,critics',
  'tags,loud',
])('a bad cell is named: %s', async pair => {
  const [name, cell] = pair.split(',');
  await expect(add(`title,year,${name}\nAlien,1979,${cell}`)).rejects.toThrow(
    `Line 2: ${name} “${cell}”`,
  );
});

test('a list’s own numbering is not an IMDb id, and unknown columns are named', async () => {
  expect(await add('id,title,year,budget\n7,Night Ferry,2021,9\n')).toContain(
    'Ignored columns: budget.',
  );
  expect(readShards(folder).pop().id).toBe('nightferry-2021');
});

test('every bad row is reported by its line, and nothing is written', async () => {
  const lines = [
    'imdb_id,title,year,genres,poster',
    ',"Good, on\ntwo lines",2001,Drama,',
    ',No Year,soon,,',
    'abc,Bad Id,2001,Polka,',
    ',Remote,2001,,https://example.com/a.jpg',
    'tt0078748,Another Film,2001,,',
    ',Heat,1995,,',
    ',Good on two lines,2001,Comedy,',
    ',Am\ufffdlie,2001,,',
    ',I, Robot,2004,Action,,x',
    ',"Cut off,2001',
  ];
  const { message } = await add(lines.join('\n')).catch(error => error);
  expect(message.split('\n')).toEqual(
    [
      'Line 4: year “soon”',
      'Line 5: genres “Polka”',
      'Line 5: id “abc”',
      'Line 6: posterUrl',
      'Line 7: tt0078748 is the id of Alien (1979)',
      'Line 8: several films have this title and year',
      'Line 9: line 2 gives other facts',
      'Line 10: “Am\ufffdlie” has lost letters',
      'Line 11: there are more cells than headings',
      'Line 12: a quotation mark is not closed',
      '10 problems. Nothing was written.',
    ].map(start => expect.stringContaining(start)),
  );
  expect(readShards(folder)).toMatchObject(shelved);
});

test('a file without the two needed columns is refused', async () => {
  await expect(add('title,director\nAlien,Ridley Scott\n')).rejects.toThrow(
    'at least title and year',
  );
});
