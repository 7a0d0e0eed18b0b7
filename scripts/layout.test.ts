import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { globSync } from 'tinyglobby';
import { describe, expect, test } from 'vitest';

const HOOK_DEFINITION = /\b(?:function|const) (use[A-Z]\w*)/g;

interface Source {
  /** From the app's `src`. */
  path: string;
  text: string;
  hooks: string[];
}

function readSources(root: string): Source[] {
  return globSync('**/*', { cwd: root, ignore: ['**/*.test.*'] }).map((path) => {
    const text = readFileSync(join(root, path), 'utf8');
    const hooks = [...text.matchAll(HOOK_DEFINITION)].flatMap(([, name]) => name ?? []);
    return { path, text, hooks };
  });
}

describe.each(['mobile', 'backoffice'])('the %s app', (app) => {
  const root = fileURLToPath(new URL(`../apps/${app}/src`, import.meta.url));
  const sources = readSources(root);
  const under = (folder: string): Source[] =>
    sources.filter(({ path }) => path.startsWith(`${folder}/`));
  const pathsOf = (some: Source[]): string[] => some.map(({ path }) => path);

  test('has App.tsx and exactly five folders', () => {
    const entries = readdirSync(root).filter((name) => !name.startsWith('.'));
    expect(entries.sort()).toEqual([
      'App.tsx',
      'components',
      'contexts',
      'hooks',
      'screens',
      'types',
    ]);
  });

  test('has only screens and the navigator in screens', () => {
    const screen = /\/[A-Z]\w*Screen\.tsx$/;
    const navigator = /^screens\/navigator\/(Navigator|Stack|\w+Screens|\w+Gate)\.tsx?$/;
    const strays = under('screens').filter(
      ({ path }) => !screen.test(path) && !navigator.test(path),
    );
    expect(pathsOf(strays)).toEqual([]);
  });

  test('exports only its screen from the file of a screen', () => {
    const strays = under('screens').filter(({ path, text }) => {
      const exported = [...text.matchAll(/^export (?:default )?(?:function|const) (\w+)/gm)];
      return exported.some(([, name]) => name !== basename(path).replace(/\.tsx?$/, ''));
    });
    expect(pathsOf(strays)).toEqual([]);
  });

  test('defines its hooks in hooks, but for those that a provider calls', () => {
    const providers = under('contexts').filter(({ text }) => /function \w+Provider\(/.test(text));
    const isForProviders = ({ path, hooks }: Source): boolean =>
      path.startsWith('contexts/') &&
      hooks.every((hook) => providers.some(({ text }) => text.includes(`${hook}(`)));
    const strays = sources.filter(
      (source) =>
        source.hooks.length > 0 && !source.path.startsWith('hooks/') && !isForProviders(source),
    );
    expect(pathsOf(strays)).toEqual([]);
  });

  test('has only hooks and the schemas of their forms in hooks, and none that draws', () => {
    const strays = under('hooks').filter(({ path, hooks }) =>
      hooks.length > 0
        ? !/\/use[A-Z][\w.]*\.ts$/.test(path)
        : !/^hooks\/forms\/\w+Schemas?\.ts$/.test(path),
    );
    expect(pathsOf(strays)).toEqual([]);
  });

  test('has nothing that runs in types', () => {
    const strays = under('types').filter(({ text }) =>
      /^(export )?(const|let|function|class|enum) /m.test(text),
    );
    expect(pathsOf(strays)).toEqual([]);
  });

  test('calls the sandbox only from the folders that a store build leaves out', () => {
    const strays = sources.filter(
      ({ path, text }) => /['`]\/sandbox\//.test(text) && !path.includes('/sandbox/'),
    );
    expect(pathsOf(strays)).toEqual([]);
  });
});
