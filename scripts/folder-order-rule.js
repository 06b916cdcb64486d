// An ESLint rule: each folder under `root` imports only the folders that stand before it in `order`.
import path from 'node:path';

const REPOSITORY = path.dirname(import.meta.dirname);

/** The file that an import names, or null for a package. `@/` is the app's alias for mobile/. */
function importedPath(file, source) {
  if (source.startsWith('@/')) return path.join(REPOSITORY, 'mobile', source.slice(2));
  return source.startsWith('.') ? path.resolve(path.dirname(file), source) : null;
}

export const folderOrderRule = {
  meta: {
    type: 'problem',
    schema: [
      {
        type: 'object',
        properties: { root: { type: 'string' }, order: { type: 'array', items: { type: 'string' } } },
        required: ['root', 'order'],
      },
    ],
    messages: {
      unlisted: '{{root}}/{{folder}} is not a folder in the order. See eslint.config.js.',
      later: '{{folder}} may use only the folders before it in eslint.config.js, and {{used}} is not one.',
    },
  },
  create(context) {
    const [{ root, order }] = context.options;
    const folderOf = (file) => path.relative(path.join(REPOSITORY, root), file).split(path.sep)[0];
    const folder = folderOf(context.filename);
    if (!order.includes(folder)) {
      return { Program: (node) => context.report({ node, messageId: 'unlisted', data: { root, folder } }) };
    }
    const allowed = ['..', ...order.slice(0, order.indexOf(folder) + 1)];

    function check(node) {
      const file = typeof node.value === 'string' && importedPath(context.filename, node.value);
      const used = file && folderOf(file);
      if (used && !allowed.includes(used))
        context.report({ node, messageId: 'later', data: { folder, used } });
    }
    return {
      'Literal.source, CallExpression[callee.name="require"] > Literal, TSImportType Literal': check,
    };
  },
};
