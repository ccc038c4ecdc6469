module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [["inline-import", { extensions: [".sql"] }]],
  // Jest cannot run import() without an experimental flag.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
