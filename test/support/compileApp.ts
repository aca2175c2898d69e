import path from 'node:path';

import ts from 'typescript';

const ROOT = path.join(__dirname, '../..');

/** The app, and any other `files`, as the type checker sees them. */
export function compileApp(...files: string[]) {
  const { config } = ts.readConfigFile(path.join(ROOT, 'tsconfig.json'), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, ROOT);
  const program = ts.createProgram([...fileNames, ...files], options);
  return { program, appFiles: fileNames.map((name) => program.getSourceFile(name)) };
}
