module.exports = {
  restoreMocks: true,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transform: {'\\.(js|jsx|mjs)$': 'babel-jest'},
  // uuid ships ES modules only.
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
};
