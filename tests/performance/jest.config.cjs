const { resolve } = require('node:path');
const { projects } = require('../../jest.config.cjs');

function createProject(displayName, extension) {
  return {
    ...projects.find((project) => project.displayName === displayName),
    rootDir: resolve(__dirname, '../..'),
    testMatch: [`<rootDir>/tests/performance/*.bench.${extension}`],
  };
}

module.exports = {
  rootDir: '../..',
  testTimeout: 240_000,
  verbose: false,
  projects: [createProject('node', 'ts'), createProject('ios', 'tsx')],
};
