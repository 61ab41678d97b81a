import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';

/** The fields that are read here, of any kind of object in a project.pbxproj. */
interface PbxObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: { INFOPLIST_FILE?: string };
}

/** The files that the project names, from the repository's root. Throws on a dangling id. */
export function readXcodeProject(pbxproj: string) {
  const { objects, rootObject } = parse(pbxproj) as {
    objects: Record<string, PbxObject>;
    rootObject: string;
  };
  const paths: Record<string, string> = {};

  function lookUp<Value>(table: Record<string, Value>, id = ''): Value {
    const value = table[id];
    if (!value) {
      throw new Error(`project.pbxproj refers to ${id}, which it lacks`);
    }
    return value;
  }

  function visit(id: string, folder: string) {
    const { path = '', sourceTree, children } = lookUp(objects, id);
    const located = join(sourceTree === 'SOURCE_ROOT' ? 'ios' : folder, path);
    if (children) {
      children.forEach(child => visit(child, located));
    } else if (sourceTree === '<group>' || sourceTree === 'SOURCE_ROOT') {
      paths[id] = located;
    }
  }
  visit(lookUp(objects, rootObject).mainGroup!, 'ios');

  const filesOfPhase = (phase: string) =>
    Object.values(objects)
      .filter(({ isa }) => isa === `PBX${phase}BuildPhase`)
      .flatMap(({ files = [] }) => files)
      .map(id => lookUp(paths, lookUp(objects, id).fileRef));

  return {
    // CocoaPods makes its own.
    files: Object.values(paths).filter(path => !path.startsWith('ios/Pods/')),
    sources: filesOfPhase('Sources'),
    resources: filesOfPhase('Resources'),
    infoPlists: Object.values(objects)
      .flatMap(({ buildSettings }) => buildSettings?.INFOPLIST_FILE ?? [])
      .map(path => join('ios', path)),
  };
}
