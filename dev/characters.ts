import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';

/** Every character in a string, template or JSX text of the shipped source. */
export function shownCharacters(): string {
  const found = new Set<string>();
  const visit = (node: ts.Node): void => {
    if (ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) {
      for (const character of node.getText()) if (character >= ' ') found.add(character);
    }
    ts.forEachChild(node, visit);
  };
  for (const folder of ['lib/content', 'components']) {
    for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
      if (!/\.tsx?$/.test(name)) continue;
      const source = readFileSync(`${folder}/${name}`, 'utf8');
      visit(ts.createSourceFile(name, source, ts.ScriptTarget.Latest, true));
    }
  }
  return [...found].sort().join('');
}
