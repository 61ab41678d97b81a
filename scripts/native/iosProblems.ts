/** Compares the Xcode project, the plists, the Podfile and the files on disk. */
import { basename } from 'node:path';
import { difference, uniq, xor } from 'es-toolkit/array';
import { parse } from 'plist';
import { z } from 'zod';
import { fonts } from '../../src/theme/textStyles';
import { readXcodeProject } from './xcodeProject';

const PROJECT = 'ios/Foyer.xcodeproj/project.pbxproj';
const INFO = 'ios/Foyer/Info.plist';
const PRIVACY = 'ios/Foyer/PrivacyInfo.xcprivacy';

/** iOS ends an app that asks for a permission with no purpose string. */
const PERMISSIONS: Record<string, { handler: string; purpose: string }> = {
  BLUETOOTH: {
    handler: 'Bluetooth',
    purpose: 'NSBluetoothAlwaysUsageDescription',
  },
  LOCATION_WHEN_IN_USE: {
    handler: 'LocationWhenInUse',
    purpose: 'NSLocationWhenInUseUsageDescription',
  },
};

/** The App Store wants these for calls that libraries link, and Foyer never makes. */
const LINKED_PURPOSES = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const infoSchema = z.looseObject({
  UIAppFonts: z.array(z.string()),
  UIApplicationSceneManifest: z.object({
    UISceneConfigurations: z.object({
      UIWindowSceneSessionRoleApplication: z.tuple([
        z.object({ UISceneDelegateClassName: z.string() }),
      ]),
    }),
  }),
});

const privacySchema = z.object({
  NSPrivacyAccessedAPITypes: z.array(
    z.object({
      NSPrivacyAccessedAPIType: z.string(),
      NSPrivacyAccessedAPITypeReasons: z.array(z.string()).min(1),
    }),
  ),
});

type Info = z.infer<typeof infoSchema>;
type Read = (path: string) => string;

/** `onDisk` is all under ios/Foyer and assets/fonts. Throws if a file is malformed. */
export function iosProblems(onDisk: string[], read: Read): string[] {
  const { files, sources, resources, infoPlists } = readXcodeProject(
    read(PROJECT),
  );
  const info = infoSchema.parse(parse(read(INFO)));
  privacySchema.parse(parse(read(PRIVACY)));

  const missing = difference(uniq([...files, ...infoPlists]), onDisk);
  const buildable = onDisk.filter(path =>
    /\.(swift|mm?|ttf|xcassets|xcprivacy)$/.test(path),
  );
  return [
    ...missing.map(path => `${path} is in the project, and does not exist`),
    ...difference(buildable, [...sources, ...resources]).map(
      path => `${path} is in no build phase`,
    ),
    ...fontProblems(info, resources),
    ...sceneProblems(info, difference(sources, missing).map(read).join('\n')),
    ...permissionProblems(info, read),
  ];
}

function fontProblems({ UIAppFonts }: Info, resources: string[]) {
  const used = Object.values(fonts).map(name => `${name}.ttf`);
  const copied = resources.map(path => basename(path));
  return [
    ...xor(used, UIAppFonts).map(
      font => `UIAppFonts and the theme disagree on ${font}`,
    ),
    ...difference(used, copied).map(font => `${font} is not a resource`),
  ];
}

function sceneProblems(info: Info, code: string) {
  const { UISceneConfigurations: roles } = info.UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName: name }] =
    roles.UIWindowSceneSessionRoleApplication;
  const delegates = Array.from(
    code.matchAll(/class (\w+):.*\bUIWindowSceneDelegate\b/g),
    ([, delegate]) => `$(PRODUCT_MODULE_NAME).${delegate}`,
  );
  return delegates.includes(name) ? [] : [`No scene delegate is named ${name}`];
}

function permissionProblems(info: Info, read: Read) {
  const asked = read('src/native/adapters/permissions.ts').match(
    /(?<='ios\.permission\.)\w+/g,
  );
  const [handlers = ''] =
    /^setup_permissions\([^)]*/m.exec(read('ios/Podfile')) ?? [];
  const problems = asked ? [] : ['No iOS permission was found to check'];
  const purposes = [...LINKED_PURPOSES];

  for (const name of new Set(asked)) {
    const permission = PERMISSIONS[name];
    if (!permission) {
      problems.push(`This check does not know the permission ${name}`);
    } else if (handlers.includes(`'${permission.handler}'`)) {
      purposes.push(permission.purpose);
    } else {
      problems.push(`The Podfile sets up no ${permission.handler} permission`);
    }
  }
  return [
    ...problems,
    ...purposes.filter(key => !info[key]).map(key => `Info.plist lacks ${key}`),
  ];
}
