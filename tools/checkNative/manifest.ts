import { XML, type AndroidConfig } from 'expo/config-plugins';

export const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

/** By short name, such as `VIBRATE`. */
export async function readPermissions(
  file: string,
): Promise<{ granted: string[]; removed: string[] }> {
  const { manifest } = (await XML.readXMLAsync({
    path: file,
  })) as AndroidConfig.Manifest.AndroidManifest;
  const named = (removed: boolean): string[] =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  return { granted: named(false), removed: named(true) };
}
