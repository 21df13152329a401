export default {
  // zustand's ES module build, which the web bundle resolves, reads import.meta.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  // The FormatJS polyfills use static blocks, which the preset does not compile for Hermes.
  plugins: ['@babel/plugin-transform-class-static-block'],
};
