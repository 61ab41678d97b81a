import {
  kotlinGaps,
  objectiveCGaps,
} from '../../../scripts/native/conformance';
import { syntaxErrors } from '../../../scripts/native/syntax';

test.each([
  ['kotlin', 'class Lamp {\n  fun dim(by: Int) {\n    glow(by)\n  }\n}\n'],
  ['swift', 'class Lamp {\n  func dim(by: Int) {\n    glow(by)\n  }\n}\n'],
])('a missing bracket in %s is caught', (language, source) => {
  expect(syntaxErrors(language, source)).toEqual([]);
  expect(syntaxErrors(language, source.replace('by)', 'by'))).not.toEqual([]);
  expect(syntaxErrors(language, source.slice(0, -2))).not.toEqual([]);
});

test('Kotlin must override each generated method, with its types', () => {
  const java = 'public abstract void dim(String room, Promise promise);';
  const kotlin = `class LampModule : NativeLampSpec() {
    override fun dim(room: String, promise: Promise) {}
  }`;
  const gapsAfter = (from, to) =>
    kotlinGaps('Lamp', java, kotlin.replace(from, to));
  expect(kotlinGaps('Lamp', java, kotlin)).toEqual([]);
  expect(gapsAfter('String', 'Int')).toHaveLength(1);
  expect(gapsAfter('override', '// override')).toHaveLength(1);
});

test('Objective-C must define each generated method', () => {
  const header = '@protocol NativeLampSpec <A>\n- (void)dim:(id)room;\n@end';
  const source = `@implementation LampModule NativeLampSpecJSI
    - (void)dim:(id)room {}`;
  expect(objectiveCGaps('Lamp', header, source)).toEqual([]);
  expect(objectiveCGaps('Lamp', header, source.replace('dim', 'dip'))).toEqual([
    'lacks - (void)dim:(id)room {',
  ]);
  expect(objectiveCGaps('Lamp', '', source)).toHaveLength(1);
});
