// Converts ES modules to CommonJS, for code that Node can otherwise run as it is.
const COMMONJS_PLUGIN = "@babel/plugin-transform-modules-commonjs";

module.exports = {
  plugins: ["@babel/plugin-transform-export-namespace-from", COMMONJS_PLUGIN],
  // A package's index re-exports hundreds of modules. With lazy imports, a test loads only those that it uses.
  overrides: [{ test: /node_modules/, plugins: [[COMMONJS_PLUGIN, { lazy: () => true }]] }],
};
