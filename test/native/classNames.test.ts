import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

import { FONT_FAMILIES } from '@/constants/theme';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const CLASS_ATTRIBUTE = /[cC]lassName=(?:"[^"]*"|\{`[^`]*`\})/g;

/** Compiles `global.css` as Metro does for a phone. The browser preview uses another preset. */
function compileNativeRules() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
  );
  return cssToReactNativeRuntime(css.toString()).rules;
}

function listClassAttributes(): string[] {
  const sources = ['app', 'components'].flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.tsx'))
      .map((fileName) => readFileSync(path.join(ROOT_DIRECTORY, directory, fileName), 'utf8')),
  );
  return sources.flatMap((source) => source.match(CLASS_ATTRIBUTE) ?? []);
}

/** Leaves out the interpolated classes. */
function listWrittenClassNames(): string[] {
  const classNames = listClassAttributes().flatMap(
    (attribute) => attribute.replace(/^\w+=|\$\{[^}]*\}/g, '').match(/[^\s"`{}]+/g) ?? [],
  );
  return [...new Set(classNames)];
}

const rules = compileNativeRules();

it('compiles every class to a native style', () => {
  const classNames = listWrittenClassNames();

  expect(classNames).toContain('flex-row');
  expect(classNames.filter((name) => !rules[name] || rules[name].warnings)).toEqual([]);
});

it.each(Object.entries(FONT_FAMILIES))('compiles font-%s to %s', (token, fontFamily) => {
  expect(JSON.stringify(rules[`font-${token}`])).toContain(fontFamily);
});

// Yoga gives the only child that both grows and shrinks a basis of 0, so its row never wraps.
it('combines no flex basis with both shrink and grow', () => {
  const flexibleAttributes = listClassAttributes().filter((text) => text.includes('shrink grow'));

  expect(flexibleAttributes.filter((text) => /basis-(?!0)/.test(text))).toEqual([]);
});
