// Keeps the app's documents, which are its drafts' files, out of an iPhone's backups. No library in use can do it.
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const AT_LAUNCH = `    var documentsFolder = URL.documentsDirectory
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsFolder.setResourceValues(backupValues)`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-ios-backup',
      src: mod.modResults.contents,
      newSrc: AT_LAUNCH,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
