module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Metro handles import() itself; Jest needs it turned into require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
