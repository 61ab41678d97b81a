/** What can be checked of android/ and ios/ with neither platform's SDK. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { codegenConfig } from '../package.json';
import { kotlinGaps, objectiveCGaps } from './native/conformance';
import { iosProblems } from './native/iosProblems';
import { syntaxErrors } from './native/syntax';

const GENERATED = '.cache/codegen';

const filesUnder = (folder: string, pattern = /./) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(path => pattern.test(path))
    .map(path => join(folder, path));

/** By file name. */
const textsOf = (paths: string[]) =>
  new Map(paths.map(path => [basename(path), readFileSync(path, 'utf8')]));

function report(file: string, problems: string[]) {
  for (const problem of problems) {
    console.error(`${file}: ${problem}`);
    process.exitCode = 1;
  }
}

rmSync(GENERATED, { recursive: true, force: true });
execFileSync('npx', ['react-native', 'codegen', '--outputPath', GENERATED]);

const texts = textsOf([
  ...filesUnder(`${GENERATED}/android`, /Spec\.java$/),
  ...filesUnder(`${GENERATED}/build`, new RegExp(`${codegenConfig.name}\\.h$`)),
  ...filesUnder('android/app/src', /\.kt$/),
  ...filesUnder('ios/Foyer', /\.(swift|mm)$/),
  'package.json',
]);
const read = (file: string) => texts.get(file) ?? '';

function expectIn(file: string, text: string) {
  report(file, read(file).includes(text) ? [] : [`lacks ${text}`]);
}

const modules = readdirSync(codegenConfig.jsSrcsDir).map(file =>
  file.replace(/^Native|\.ts$/g, ''),
);

for (const name of modules) {
  const kotlin = `${name}Module.kt`;
  const java = read(`Native${name}Spec.java`);
  report(kotlin, kotlinGaps(name, java, read(kotlin)));
  expectIn('FoyerPackage.kt', `Native${name}Spec.NAME to ::${name}Module`);

  // Codegen, too, tells a module's platform from the end of its name.
  if (!name.endsWith('Android')) {
    const objectiveC = `${name}Module.mm`;
    const header = read(`${codegenConfig.name}.h`);
    report(objectiveC, objectiveCGaps(name, header, read(objectiveC)));
    expectIn('package.json', `"${name}": "${name}Module"`);
  }
}

for (const [file, text] of texts) {
  if (/\.(kt|swift)$/.test(file)) {
    report(file, syntaxErrors(file.endsWith('.kt') ? 'kotlin' : 'swift', text));
  }
}

const iosFiles = [...filesUnder('ios/Foyer'), ...filesUnder('assets/fonts')];
report(
  'iOS',
  iosProblems(iosFiles, path => readFileSync(path, 'utf8')),
);

if (!process.exitCode) {
  console.log(`${modules.join(' and ')} match codegen and are registered.`);
  console.log('The Xcode project, the plists and the Podfile agree.');
  console.log('The Kotlin and Swift parse. Nothing was compiled.');
}
