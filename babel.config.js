module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // Function outlining hoists callbacks out of worklets, and they then throw on the UI thread.
      ['babel-preset-expo', { 'react-compiler': { environment: { enableFunctionOutlining: false } } }],
    ],
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
