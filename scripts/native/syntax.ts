import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

function faultsUnder(node: SgNode): SgNode[] {
  // The parser makes up for a missing bracket with an empty token.
  const isFault = node.kind() === 'ERROR' || node.text() === '';
  return isFault ? [node] : node.children().flatMap(faultsUnder);
}

/** Syntax only: a misspelt name or a wrong type passes. */
export function syntaxErrors(
  language: 'kotlin' | 'swift',
  source: string,
): string[] {
  return faultsUnder(parse(language, source).root()).map(
    node => `syntax error from line ${node.range().start.line + 1}`,
  );
}
