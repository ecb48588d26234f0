module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The compiler must come first and the worklets last.
  plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
  // Metro handles import() itself; Jest needs it turned into require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
