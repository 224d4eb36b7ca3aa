const { version } = require('../package.json');

module.exports = {
  name: 'Lockstep (development)',
  slug: 'lockstep-development',
  scheme: 'lockstep',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};
