import { mapValues } from 'es-toolkit/object';
import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { finish } from '../../../../scripts/finish';
import { libraryFrom } from '../../../../scripts/importFile';
import { reportOf } from '../../../../scripts/importReport';
import { openFile } from '../../../../src/files/openFile';
import { rowsBy } from '../../../../src/lib/rows';
import { films } from '../../../stand-ins/movies';

export const fixture = (name, encoding = 'utf8') =>
  readFileSync(join(__dirname, '../../../fixtures/imports', name), encoding);

export const csv = (...lines) => `${lines.join('\n')}\n`;

export const zipOf = (files, options?) =>
  zipSync(
    mapValues(files, text => strToU8(text)),
    options,
  );

export function open(content, { name = '', answers = {} } = {}) {
  const bytes =
    typeof content === 'string' ? strToU8(content) : new Uint8Array(content);
  return finish(openFile({ name, bytes }, answers));
}

/** What an empty library would make of a file. */
export async function read(
  content,
  { catalogue = Object.values(films), ...how } = {},
) {
  const movies = catalogue instanceof Map ? catalogue : rowsBy(catalogue, 'id');
  const { data, plan } = libraryFrom(open(content, how), movies);
  return reportOf(data, plan);
}

/** The question that a file raises, with its options' labels. */
export async function asked(content, how?) {
  const { topic, options } = await read(content, how).catch(error => error);
  return [topic, ...options.map(({ label }) => label)];
}

export const stepOf = phone => phone.imports.state.getState().step;

/** Picks a file on a phone, and returns the step that it leads to. */
export async function pick(phone, content, name = '') {
  phone.imports.reset();
  phone.files.offer(name, content);
  await phone.imports.pick();
  return stepOf(phone);
}

export async function importing(phone, file, share = false) {
  await pick(phone, file);
  await phone.imports.setShare(share);
  await phone.imports.confirm();
}
