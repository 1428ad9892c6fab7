import { readdirSync, readFileSync } from 'node:fs';
import {
  createSourceFile,
  isTaggedTemplateExpression,
  isTemplateExpression,
  ScriptTarget,
  type Node,
} from 'typescript';

import { zh, type Rich } from '@/lib/text/rich';

/** Every `zh` text in the content's source, with 2 in place of whatever it inserts. */
export function allPassages(): Rich[] {
  const passages: Rich[] = [];
  function visit(node: Node): void {
    if (isTaggedTemplateExpression(node) && node.tag.getText() === 'zh') {
      const { template } = node;
      const parts = isTemplateExpression(template)
        ? [template.head, ...template.templateSpans.map(({ literal }) => literal)]
        : [template];
      const raw = [parts.map(({ rawText }) => rawText).join('2')];
      passages.push(zh(Object.assign([...raw], { raw })));
    }
    node.forEachChild(visit);
  }
  for (const file of readdirSync('lib/content', { recursive: true, encoding: 'utf8' })) {
    if (!file.endsWith('.ts')) continue;
    const source = readFileSync(`lib/content/${file}`, 'utf8');
    visit(createSourceFile(file, source, ScriptTarget.Latest, true));
  }
  return passages;
}
