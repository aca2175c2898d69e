const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-sqlite keeps its files in Documents/SQLite. File operations can clear the flag, so it is
// set at each launch.
const EXCLUDE_FOLDER = `\
    var databaseFolder = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var offCloud = URLResourceValues()
    offCloud.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(offCloud)`;

/** Keeps the database out of iCloud backups. Prebuild fails if the template loses the anchor. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'database-off-cloud',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDER,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
