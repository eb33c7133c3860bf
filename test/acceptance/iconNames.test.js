import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const ICON_IDENTIFIER = /^(icon|\w+Icon|ICON_BY_\w+|\w+_ICONS)$/;

/** Whether `nodePath` is an attribute, property, variable or argument that holds icon names. */
function holdsIconNames(nodePath) {
  const { node, parent } = nodePath;
  if (nodePath.isJSXAttribute() && parent.name.name === 'Icon') {
    return node.name.name === 'name';
  }
  if (nodePath.listKey === 'arguments' && nodePath.key === 0) {
    const binding = nodePath.scope.getBinding(parent.callee.name);
    const callee = binding?.path.node.init ?? binding?.path.node;
    return callee?.params?.[0]?.name === 'icon';
  }
  return (
    !nodePath.isFunction() &&
    ICON_IDENTIFIER.test((node.key ?? node.id ?? node.name)?.name)
  );
}

function listIconNames(filePath) {
  const iconNames = [];
  const ast = parseSync(readFileSync(filePath, 'utf8'), { filename: filePath });
  traverse(ast, {
    StringLiteral(literalPath) {
      const isOperand = literalPath.parentPath.isBinaryExpression();
      if (!isOperand && literalPath.find(holdsIconNames)) {
        iconNames.push(literalPath.node.value);
      }
    },
  });
  return iconNames;
}

test('every icon name in src exists in the icon font', () => {
  const iconNames = readdirSync('src', { recursive: true })
    .filter(fileName => /(?<!\.test)\.jsx?$/.test(fileName))
    .flatMap(fileName => listIconNames(path.join('src', fileName)));

  expect(iconNames).toEqual(
    expect.arrayContaining([
      'pill',
      'chevron-right',
      'test-tube',
      'arrow-left',
      'cog-outline',
    ]),
  );
  expect(iconNames.filter(name => !(name in glyphMap))).toEqual([]);
});
