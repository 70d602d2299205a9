// Knip finds the other entry points in package.json and the tools' configs.
module.exports = {
  entry: [
    'dev/bench/logic/main.js',
    'dev/preview/{panel,phone}/main.jsx',
    'dev/simulation/worker.js',
  ],
  project: ['*.js', '{dev,e2e,scripts,src}/**/*.{js,jsx,mjs}'],
  ignoreBinaries: ['adb', 'ulimit'],
  ignoreDependencies: [
    // React Native's Babel preset inserts imports of it.
    '@babel/runtime',
    // react-native-big-calendar imports it without declaring it.
    'tslib',
  ],
};
