import ts from 'typescript';

import { PLURAL_FORM } from './translations';

/** The keys that no string in `files` spells. A template counts for what its parts' types allow. */
export function unusedKeys(keys: string[], program: ts.Program, files: readonly ts.SourceFile[]) {
  const checker = program.getTypeChecker();
  const valuesOf = (expression: ts.Expression) => {
    const declared = checker.getTypeAtLocation(expression);
    const type = checker.getBaseConstraintOfType(declared) ?? declared;
    return (type.isUnion() ? type.types : [type]).flatMap((each) =>
      each.isStringLiteral() ? each.value : [],
    );
  };
  const spellings = ({ head, templateSpans }: ts.TemplateExpression) =>
    templateSpans.reduce(
      (starts, { expression, literal }) =>
        valuesOf(expression).flatMap((value) =>
          starts.map((start) => start + value + literal.text),
        ),
      [head.text],
    );

  const unused = new Set(keys.map((key) => key.replace(PLURAL_FORM, '')));
  const visit = (node: ts.Node) => {
    if (ts.isStringLiteralLike(node)) unused.delete(node.text);
    if (ts.isTemplateExpression(node)) spellings(node).forEach((key) => unused.delete(key));
    node.forEachChild(visit);
  };
  files.forEach(visit);
  return [...unused];
}
