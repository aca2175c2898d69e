import path from 'node:path';

import ts from 'typescript';

const UI_LIBRARY = /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;
const LANGUAGE = /typescript\/lib\/lib\.es/;

/** These run the functions that they are handed on the UI thread. */
const TAKES_WORKLETS =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat|Callback)|(schedule|run)OnUI\w*|on(Begin|Start|Update|Change|End|Finalize|Touches\w+))$/;
const LEAVES_UI_THREAD = /^(scheduleOnRN|runOnJS)$/;

const isInline = (node) =>
  ts.isArrowFunction(node) || ts.isFunctionExpression(node) || ts.isMethodDeclaration(node);

const hasDirective = (node) => node.body?.statements?.[0]?.expression?.text === 'worklet';

const calleeName = ({ expression }) => (expression.name ?? expression).getText();

const scopeOf = (node) =>
  ts.findAncestor(node.parent, (each) => ts.isFunctionLike(each) || ts.isSourceFile(each));

function walk(node, visit) {
  visit(node);
  node.forEachChild((child) => walk(child, visit));
}

/** Each place in `files` where the UI thread reaches a function that it does not have on a phone. */
export function findWorkletFaults(program: ts.Program, files: readonly ts.SourceFile[]) {
  const checker = program.getTypeChecker();
  const worklets = new Set<ts.Node>();
  const faults = new Set<string>();

  const functionsBehind = (node) => {
    const type = checker.getTypeAtLocation(node).getNonNullableType();
    return (type.isUnion() ? type.types : [type])
      .flatMap((each) => [...each.getCallSignatures(), ...each.getConstructSignatures()])
      .map(({ declaration }) => declaration ?? type.symbol.valueDeclaration);
  };

  const comesFrom = (place: RegExp, declaration) =>
    place.test(declaration.getSourceFile().fileName);

  function report(node, fault) {
    const file = node.getSourceFile();
    const { line } = file.getLineAndCharacterOfPosition(node.getStart());
    faults.add(`${path.basename(file.fileName)}:${line + 1} ${node.getText()} ${fault}`);
  }

  function checkReached(node, worklet?) {
    for (const reached of functionsBehind(node)) {
      if (comesFrom(UI_LIBRARY, reached) || comesFrom(LANGUAGE, reached)) continue;
      if (reached.body && ts.findAncestor(reached, (each) => each === worklet)) continue;
      if (!hasDirective(reached)) report(node, 'is not a worklet');
      // A worklet takes its copy of what it calls when it is defined, so nothing is hoisted.
      else if (worklet && scopeOf(reached) === scopeOf(worklet) && reached.pos > worklet.pos) {
        report(node, 'is defined too late');
      }
    }
  }

  function collect(node) {
    if (hasDirective(node)) worklets.add(node);
    if (!ts.isCallExpression(node) || !TAKES_WORKLETS.test(calleeName(node))) return;
    if (!functionsBehind(node.expression).some((each) => comesFrom(UI_LIBRARY, each))) return;
    if (node.expression.getText().includes('.runOnJS(true)')) return;
    node.arguments
      .flatMap((each) => each.properties?.map((entry) => entry.initializer ?? entry) ?? [each])
      .forEach((handed) => (isInline(handed) ? worklets.add(handed) : checkReached(handed)));
  }

  files.forEach((file) => walk(file, collect));
  for (const worklet of worklets) {
    walk(worklet, (node) => {
      if (!ts.isCallExpression(node) && !ts.isNewExpression(node)) return;
      const handed = LEAVES_UI_THREAD.test(calleeName(node)) ? [] : (node.arguments ?? []);
      [node.expression, ...handed].forEach((each) => checkReached(each, worklet));
    });
  }
  return { faults: [...faults].sort(), workletCount: worklets.size };
}
