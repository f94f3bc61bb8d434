const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const SWIFT_SOURCE = `\
    do {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      var documentsURL = URL.documentsDirectory
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Documents from backup: %@", error.localizedDescription)
    }`;

/**
 * The iOS counterpart of android.allowBackup=false. Documents holds the audio files and the
 * databases, which the server can restore, and expo-file-system has no API for this flag.
 */
module.exports = function withoutDocumentsBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "without-documents-backup",
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
