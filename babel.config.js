module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Without it, a launch evaluates every component of Paper.
    production: {plugins: ['react-native-paper/babel']},
  },
};
