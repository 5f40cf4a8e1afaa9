const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The folder is that of storage/photos/photoFiles.js. The mark covers all that is inside it.
const MARK_FOLDER = `
    var photos = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("photos", isDirectory: true)
    var outOfBackup = URLResourceValues()
    outOfBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: photos, withIntermediateDirectories: true)
    try? photos.setResourceValues(outOfBackup)`;

/**
 * Keeps her photos out of the iCloud backup, for which expo-file-system has no call. The caches
 * folder is left out too, but iOS may empty that while it holds the only copy of a photo.
 */
module.exports = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      tag: 'photos-out-of-backup',
      src: appDelegate.modResults.contents,
      newSrc: MARK_FOLDER,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegate;
  });
