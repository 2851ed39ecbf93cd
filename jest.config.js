const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages publish untranspiled ES modules and are not in jest-expo's own list.
const esmPackages = ['@shopify/flash-list', 'react-error-boundary', 'react-native-chart-kit'];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/common', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${esmPackages.join('|')}|`),
  ),
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
