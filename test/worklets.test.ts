import path from 'node:path';

import ts from 'typescript';

import { findWorkletFaults } from './support/workletFaults';

// A worklet that calls a plain function crashes a phone, but works in a browser and in Jest.

const root = path.join(__dirname, '..');
const faulty = path.join(__dirname, 'support/faultyWorklets.ts');
const { config } = ts.readConfigFile(path.join(root, 'tsconfig.json'), ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, root);
const program = ts.createProgram([...fileNames, faulty], options);

const check = (names: string[]) =>
  findWorkletFaults(
    program,
    names.map((name) => program.getSourceFile(name)),
  );

test('the worklets of the app reach only worklets', () => {
  const { faults, workletCount } = check(fileNames);
  expect(faults).toEqual([]);
  expect(workletCount).toBeGreaterThan(30);
});

test('the check finds each way in which a worklet reaches anything else', () => {
  expect(
    check([faulty])
      .faults.map((fault) => fault.replace(/^\S+ /, ''))
      .sort(),
  ).toEqual([
    'Keyboard.dismiss is not a worklet',
    'addDays is not a worklet',
    'double is not a worklet',
    'halve is not a worklet',
    'later is defined too late',
    'onDone is not a worklet',
    'plainHandler is not a worklet',
  ]);
});
