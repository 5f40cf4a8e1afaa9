const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const LIBRARY_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const PROVIDER = 'LauncherImageProvider';
const HOME = 'android.intent.category.HOME';

const sourceIn = (javaPackage) => `package ${javaPackage};

import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import java.io.FileNotFoundException;

public class ${PROVIDER} extends ${LIBRARY_PROVIDER} {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!isSystemWidgetHost() && !isDefaultLauncher()) throw new FileNotFoundException();
    return super.openFile(uri, mode);
  }

  private boolean isSystemWidgetHost() {
    return getContext().checkCallingPermission("android.permission.BIND_APPWIDGET")
        == PackageManager.PERMISSION_GRANTED;
  }

  private boolean isDefaultLauncher() {
    Intent home = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    ResolveInfo launcher =
        getContext().getPackageManager().resolveActivity(home, PackageManager.MATCH_DEFAULT_ONLY);
    return launcher != null && launcher.activityInfo.packageName.equals(getCallingPackage());
  }
}
`;

const named = (name, more) => ({ $: { 'android:name': name, ...more } });

/**
 * The widget's library serves its picture to any app that asks. Its provider has to stay exported,
 * since the launcher is granted nothing, so it is replaced by one that checks who is asking.
 */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const javaPackage = `${config.android.package}.widget`;
    const sources = join(android.modRequest.platformProjectRoot, 'app/src/main/java');
    const folder = join(sources, ...javaPackage.split('.'));
    if (!android.modRequest.introspect) {
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, `${PROVIDER}.java`), sourceIn(javaPackage));
    }

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    const others = application.provider?.filter(
      ({ $ }) => !/ImageProvider$/.test($['android:name']),
    );
    application.provider = [
      ...(others ?? []),
      named(LIBRARY_PROVIDER, { 'tools:node': 'remove' }),
      named(`${javaPackage}.${PROVIDER}`, {
        'android:authorities': '${applicationId}.rnwidget.imageprovider',
        'android:exported': 'true',
      }),
    ];
    // From Android 11 on, an app has to ask to see the launcher.
    const { queries } = android.modResults.manifest;
    if (!JSON.stringify(queries).includes(HOME))
      queries.push({
        intent: [{ action: [named('android.intent.action.MAIN')], category: [named(HOME)] }],
      });
    return android;
  });
