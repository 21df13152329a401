module.exports = (api) => {
  api.cache(true);
  // zustand's ES module build, which the web bundle resolves, reads import.meta.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
