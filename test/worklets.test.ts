import path from 'node:path';

import { compileApp } from './support/compileApp';
import { findWorkletFaults } from './support/workletFaults';

// A worklet that calls a plain function crashes a phone, but works in a browser and in Jest.

const faulty = path.join(__dirname, 'support/faultyWorklets.ts');
const { program, appFiles } = compileApp(faulty);

test('the worklets of the app reach only worklets', () => {
  const { faults, workletCount } = findWorkletFaults(program, appFiles);
  expect(faults).toEqual([]);
  expect(workletCount).toBeGreaterThan(30);
});

test('the check finds each way in which a worklet reaches anything else', () => {
  expect(
    findWorkletFaults(program, [program.getSourceFile(faulty)])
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
