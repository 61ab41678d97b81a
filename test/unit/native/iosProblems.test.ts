import { readdirSync, readFileSync } from 'node:fs';
import { iosProblems } from '../../../scripts/native/iosProblems';

const onDisk = ['ios/Foyer', 'assets/fonts'].flatMap(folder =>
  readdirSync(folder, { recursive: true }).map(path => `${folder}/${path}`),
);
const read = path => readFileSync(path, 'utf8');
const problemsAfter = (file, from, to) =>
  iosProblems(onDisk, path =>
    path.endsWith(file) ? read(path).replace(from, to) : read(path),
  );

test('the project has no problem, until a source is left out of it', () => {
  expect(iosProblems(onDisk, read)).toEqual([]);
  expect(iosProblems([...onDisk, 'ios/Foyer/New.swift'], read)).toEqual([
    'ios/Foyer/New.swift is in no build phase',
  ]);
});

test.each([
  [
    'pbxproj',
    'Foyer/Bluetooth',
    'Foyer/BLE',
    'BLE/GattPeripheral.swift is in the project',
  ],
  [
    'pbxproj',
    '_FILE = Foyer/',
    '_FILE = App/',
    'App/Info.plist is in the project',
  ],
  [
    'pbxproj',
    /.*Bold.ttf in Resources \*\/,/,
    '',
    'Bold.ttf is not a resource',
  ],
  ['Info.plist', 'Mono-Bold', 'Mono-Black', 'disagree on JetBrainsMono-Black'],
  ['Info.plist', '.SceneDelegate', '.Scene', 'No scene delegate'],
  ['Info.plist', /Foyer uses Bluetooth[^<]*/, '', 'lacks NSBluetoothAlways'],
  ['Info.plist', 'NSPhotoLibrary', 'NSPhotos', 'lacks NSPhotoLibrary'],
  ['Podfile', "'Bluetooth', ", '', 'no Bluetooth permission'],
  ['permissions.ts', 'LOCATION_WHEN_IN_USE', 'CAMERA', 'permission CAMERA'],
])('in %s, changing %s is caught', (file, from, to, problem) => {
  expect(problemsAfter(file, from, to).join()).toContain(problem);
});

test.each([
  ['pbxproj', 'objects = {', 'objects = ('],
  ['pbxproj', /fileRef = \w+ \/\* AppDelegate/, 'fileRef = ABC /* AppDelegate'],
  ['Info.plist', 'UIApplicationSceneManifest', 'UISceneManifest'],
  ['xcprivacy', '<string>C617.1</string>', ''],
])('in %s, breaking %s throws', (file, from, to) => {
  expect(() => problemsAfter(file, from, to)).toThrow();
});
