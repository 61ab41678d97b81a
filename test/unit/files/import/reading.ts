import { strToU8 } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { newOwner } from '../../../../src/people/newOwner';
import { openFile } from '../../../../src/files/openFile';
import { planImport } from '../../../../src/files/import/plan';
import { prepare } from '../../../../src/files/import/prepare';
import { reportOf } from '../../../../src/files/import/report';
import { nothingCollected } from '../../../../src/model/data';
import { rowsBy } from '../../../../src/lib/rows';
import { runInSlices } from '../../../../src/lib/task';
import { films } from '../../../stand-ins/movies';

const emptyPhone = { ...newOwner(0), ...nothingCollected };

export const fixture = name =>
  readFileSync(join(__dirname, '../../../fixtures/imports', name), 'utf8');

export const csv = (...lines) => `${lines.join('\n')}\n`;

/** What an empty library would make of a file. */
export async function read(
  content,
  { name = '', answers = {}, catalogue = Object.values(films) } = {},
) {
  const bytes =
    typeof content === 'string' ? strToU8(content) : new Uint8Array(content);
  const { file } = await runInSlices(openFile({ name, bytes }, answers));
  const prepared = await runInSlices(
    prepare(file.rows, emptyPhone, rowsBy(catalogue, 'id'), Date.now()),
  );
  return reportOf(
    await runInSlices(planImport(prepared, new Map(), Date.now())),
  );
}

export const stepOf = phone => phone.imports.state.getState().step;

/** Picks a file on a phone, and returns the step that it leads to. */
export async function pick(phone, content, name = '') {
  phone.imports.reset();
  phone.files.offer(name, content);
  await phone.imports.pick();
  return stepOf(phone);
}
