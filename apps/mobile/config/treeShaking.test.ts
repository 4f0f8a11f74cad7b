import { transformSync } from '@babel/core';
import { refuseShakenNames } from './treeShaking';

const compiling = (code: string) => () =>
  transformSync(code, {
    filename: 'screen.ts',
    configFile: false,
    parserOpts: { plugins: ['typescript'] },
    plugins: [refuseShakenNames],
  });

test.each([
  ["import { useForm, useFieldArray as rows } from 'react-hook-form'", 'useFieldArray'],
  ["export { Trans } from 'react-i18next'", 'Trans'],
  ["import * as z from 'zod'; z.object({ at: z.date() })", 'date'],
  ["import z from 'zod'", 'default'],
])('%s stops the build, instead of being undefined on a phone', (code, name) => {
  expect(compiling(code)).toThrow(`Add "${name}" to config/usedParts.mjs`);
});

test('types are not asked for, as they need no code', () => {
  const code = `import * as z from 'zod'; import { type Control } from 'react-hook-form';
    import type { Theme } from '@react-navigation/native'; type Name = z.infer<z.ZodString>`;
  expect(compiling(code)).not.toThrow();
});
