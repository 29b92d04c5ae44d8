import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse as parsePlist } from 'plist';
import app from '../../app.json';
import manifest from '../../package.json';

const read = (path: string) => readFileSync(path, 'utf8');
const filesUnder = (folder: string, ending: RegExp) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => ending.test(name))
    .map(name => join(folder, name));
const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => name === 'uses-permission',
});
const permissionsIn = (path: string): { name: string; removed: boolean }[] =>
  (xml.parse(read(path)).manifest['uses-permission'] ?? []).map((entry: Record<string, string>) => ({
    name: entry['android:name']!.replace('android.permission.', ''),
    removed: entry['tools:node'] === 'remove',
  }));

const linking = JSON.parse(
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], { encoding: 'utf8' }),
);
const libraries = Object.values<{ name: string; root: string; platforms: Record<string, unknown> }>(
  linking.dependencies,
);
const fonts = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));

describe('libraries', () => {
  test.each(['android', 'ios'])('autolinking finds exactly these for %s', platform => {
    const linked = libraries.filter(library => library.platforms[platform]).map(library => library.name);
    expect(linked.sort()).toEqual([
      '@dr.pogodin/react-native-fs',
      '@op-engineering/op-sqlite',
      '@react-native-community/datetimepicker',
      '@react-native-community/netinfo',
      '@react-native-picker/picker',
      'react-native-background-fetch',
      'react-native-blob-util',
      'react-native-gesture-handler',
      'react-native-get-random-values',
      'react-native-html-to-pdf',
      'react-native-keychain',
      'react-native-pdf',
      'react-native-pdf-thumbnail',
      'react-native-reanimated',
      'react-native-safe-area-context',
      'react-native-screens',
      'react-native-share',
      'react-native-svg',
      'react-native-worklets',
    ]);
  });

  test('op-sqlite is built with SQLCipher, and without the mode that weakens commits', () => {
    expect(manifest['op-sqlite']).toEqual({ sqlcipher: true });
  });

  test.each([
    ['react-native-pdf-thumbnail', 'PdfThumbnailModule.kt', /bitmap\.config|IOException/],
    ['react-native-html-to-pdf', 'HtmlToPdfModule.kt', /Log\.\w\(.*\$(options|htmlString)/],
  ])('%s is patched', (library, file, fault) => {
    const [source] = filesUnder(`node_modules/${library}/android/src`, new RegExp(`${file}$`));
    expect(read(source!)).not.toMatch(fault);
  });
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const { application } = xml.parse(read(`${MAIN}/AndroidManifest.xml`)).manifest;
  // From the manifest of com.transistorsoft:tsbackgroundfetch, which comes from Maven and not from npm.
  const FETCH_CORE = ['RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK', 'SCHEDULE_EXACT_ALARM'];

  test('only network access is left once the libraries’ manifests are merged', () => {
    const own = permissionsIn(`${MAIN}/AndroidManifest.xml`);
    const asked = libraries
      .flatMap(library => filesUnder(join(library.root, 'android/src'), /AndroidManifest\w*\.xml$/))
      .flatMap(permissionsIn);
    const merged = new Set([...FETCH_CORE, ...[...own, ...asked].map(permission => permission.name)]);
    own.filter(permission => permission.removed).forEach(permission => merged.delete(permission.name));
    expect(asked.length).toBeGreaterThan(0);
    expect([...merged].sort()).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET']);
  });

  test('nothing is backed up or moved to another phone', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_backups',
    });
    const rules = xml.parse(read(`${MAIN}/res/xml/no_backups.xml`))['data-extraction-rules'];
    for (const way of ['cloud-backup', 'device-transfer']) {
      expect(rules[way].exclude).toEqual(
        expect.arrayContaining(['root', 'file', 'sharedpref'].map(domain => ({ domain, path: '.' }))),
      );
    }
  });

  test('every resource is well formed, and every one that is referred to exists', () => {
    const paths = filesUnder(MAIN, /\.xml$/);
    const text = paths.map(read).join('\n');
    const defined = [
      ...paths.map(path => path.replace(/.*\/(\w+)[\w-]*\/(\w+)\.xml/, '@$1/$2')),
      ...Array.from(text.matchAll(/<(color|string|style) name="(\w+)"/g), ([, kind, name]) => `@${kind}/${name}`),
    ];
    const used = text.match(/@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g);
    expect(paths.filter(path => XMLValidator.validate(read(path)) !== true)).toEqual([]);
    expect(used!.filter(name => !defined.includes(name))).toEqual([]);
  });

  test('the activity starts this app and takes its links', () => {
    expect(linking.project.android.applicationId).toBe('com.borelogfield');
    expect(read(`${MAIN}/java/com/borelogfield/MainActivity.kt`)).toContain(`"${app.name}"`);
    expect(application.activity['intent-filter']).toContainEqual(
      expect.objectContaining({ data: { 'android:scheme': 'borelogfield' } }),
    );
  });

  test('a release is signed with no key but the one in the environment', () => {
    expect(read('android/app/build.gradle').match(/(signingConfig|storeFile) .*/g)).toEqual([
      'storeFile file(System.getenv("ANDROID_KEYSTORE"))',
      'signingConfig signingConfigs.release',
    ]);
  });
});

describe('iOS', () => {
  const info = parsePlist(read('ios/BoreLogField/Info.plist')) as Record<string, unknown>;
  const project = read('ios/BoreLogField.xcodeproj/project.pbxproj');

  test('Info.plist allows background fetch, links and HTTPS alone', () => {
    expect(info).toMatchObject({
      CFBundleDisplayName: app.displayName,
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
      CFBundleURLTypes: [{ CFBundleURLSchemes: ['borelogfield'] }],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
    expect(read('ios/BoreLogField/AppDelegate.swift')).toContain(`withModuleName: "${app.name}"`);
  });

  test('it explains exactly the protected frameworks that linked libraries refer to', () => {
    const EXPLANATIONS = {
      NSPhotoLibraryUsageDescription: /<Photos\/|import Photos/,
      NSCameraUsageDescription: /AVCaptureDevice/,
      NSLocationWhenInUseUsageDescription: /CLLocationManager/,
    };
    const sources = libraries
      .flatMap(library => ['ios', 'apple'].map(folder => join(library.root, folder)).filter(existsSync))
      .flatMap(folder => filesUnder(folder, /\.(h|m|mm|swift)$/))
      .map(read)
      .join('\n');
    const needed = Object.entries(EXPLANATIONS).filter(([, use]) => use.test(sources));
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual(needed.map(([key]) => key));
  });

  test('every font is copied into the app and registered', () => {
    expect([...(info.UIAppFonts as string[])].sort()).toEqual(fonts);
    for (const font of fonts) {
      expect(project).toContain(`path = "../assets/fonts/${font}"`);
      expect(project).toContain(`/* ${font} in Resources */,`);
    }
  });
});
