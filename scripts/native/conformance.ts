/** Compares a native module with what codegen made of its TypeScript. */

const captures = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), ([, captured]) => captured!);

/** Without comments, white space or trailing commas. */
const bare = (code: string) =>
  code.replace(/\/\*[^]*?\*\/|\/\/.*|\s/g, '').replaceAll(',)', ')');

function missingFrom(source: string, methods: string[], others: string[]) {
  if (methods.length === 0) {
    return ['codegen declared no method for it'];
  }
  return [...methods, ...others]
    .filter(code => !bare(source).includes(bare(code)))
    .map(code => `lacks ${code.replace(/\s+/g, ' ')}`);
}

export function kotlinGaps(name: string, java: string, kotlin: string) {
  const methods = captures(java, /public abstract \w+ (\w+\(.*\));/g).map(
    method => `override fun ${method.replace(/(\w+) (\w+)/g, '$2: $1')}`,
  );
  const emitters = captures(java, /void (emit\w+\()/g);
  return missingFrom(kotlin, methods, [`: Native${name}Spec(`, ...emitters]);
}

export function objectiveCGaps(name: string, header: string, source: string) {
  const section = (opening: string) =>
    captures(header, new RegExp(`${opening} ([^]*?)@end`, 'g')).join();
  const protocol = section(`@protocol Native${name}Spec`);
  const base = section(`@interface Native${name}SpecBase`);
  return missingFrom(
    source,
    captures(protocol, /^(- [^;]+);/gm).map(method => `${method} {`),
    [
      `@implementation ${name}Module`,
      `Native${name}SpecJSI`,
      ...captures(base, /\)(emit\w+:)/g),
    ],
  );
}
