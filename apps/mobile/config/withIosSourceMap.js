const { withXcodeProject } = require('expo/config-plugins');

/** Moves Hermes's debug information out of iOS release bundles, as Android does by default. */
module.exports = (config) =>
  withXcodeProject(config, (project) => {
    project.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return project;
  });
