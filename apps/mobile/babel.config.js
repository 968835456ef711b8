module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest runs CommonJS, which has no import().
    test: { plugins: ['dynamic-import-node'] },
  },
};
