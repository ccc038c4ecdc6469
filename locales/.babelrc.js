// Jest cannot run import() without an experimental flag, so in tests it becomes require().
function importAsRequire({ template }) {
  const load = template.expression(
    "Promise.resolve().then(() => require(PATH))",
  );
  return {
    visitor: {
      Import({ parentPath }) {
        parentPath.replaceWith(load({ PATH: parentPath.node.arguments[0] }));
      },
    },
  };
}

module.exports = { env: { test: { plugins: [importAsRequire] } } };
