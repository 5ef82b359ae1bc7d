module.exports = (api) => {
  const testing = api.env('test');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest runs CommonJS, where the content's `import()` calls have to become `require`.
    plugins: testing ? ['@babel/plugin-transform-dynamic-import'] : [],
  };
};
