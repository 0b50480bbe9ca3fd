import {readdirSync} from 'node:fs';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import {FONTS} from '../../src/constants/theme';
import {
  checkExists,
  readPngHeader,
  readText,
  readXml,
  resolvePath,
} from '../testing/projectFiles';

const MAIN = 'android/app/src/main';
const SOURCES = `${MAIN}/java/com/pitchline/app`;

const [manifest] = readXml(`${MAIN}/AndroidManifest.xml`).manifest;
const [releaseManifest] = readXml(
  'android/app/src/release/AndroidManifest.xml',
).manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const buildScript = readText('android/app/build.gradle');

const listFiles = directory =>
  readdirSync(resolvePath(directory), {recursive: true});

describe('identity', () => {
  test('the application id is com.pitchline.app', () => {
    expect(buildScript).toContain('applicationId "com.pitchline.app"');
  });

  test('the version is that of package.json', () => {
    expect(buildScript).toContain(`versionName "${packageJson.version}"`);
  });

  test('the label is the display name of app.json', () => {
    const [{string: strings}] = readXml(
      `${MAIN}/res/values/strings.xml`,
    ).resources;
    expect(strings).toContainEqual({
      name: 'app_name',
      '#text': appJson.displayName,
    });
  });

  test('the activity starts the component that index.js registers', () => {
    expect(readText(`${SOURCES}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appJson.name}"`,
    );
  });
});

describe('manifest', () => {
  test('with the libraries, a release requests only the microphone and vibration', () => {
    const libraryManifests = Object.keys(packageJson.dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(checkExists)
      .map(path => readXml(path).manifest[0]);
    const entries = [releaseManifest, manifest, ...libraryManifests].flatMap(
      source => source['uses-permission'] ?? [],
    );
    const removedNames = entries
      .filter(({node}) => node === 'remove')
      .map(({name}) => name);
    const names = entries
      .map(({name}) => name)
      .filter(name => !removedNames.includes(name));
    expect(new Set(names)).toEqual(
      new Set([
        'android.permission.RECORD_AUDIO',
        'android.permission.VIBRATE',
      ]),
    );
  });

  test('the activity is a single portrait task', () => {
    expect(activity).toMatchObject({
      launchMode: 'singleTask',
      screenOrientation: 'portrait',
    });
  });

  test('"Open with" accepts a layer file by its own or the generic MIME type', () => {
    expect(activity['intent-filter']).toContainEqual({
      action: [{name: 'android.intent.action.VIEW'}],
      category: [{name: 'android.intent.category.DEFAULT'}],
      data: [
        {scheme: 'content'},
        {mimeType: 'application/x-pitchline'},
        {mimeType: 'application/octet-stream'},
      ],
    });
  });

  test('backup is off, with rules for Android 12 and later', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test.each(['root', 'file', 'database', 'sharedpref'])(
    'cloud backup excludes the domain %s',
    domain => {
      const [rules] = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`)[
        'data-extraction-rules'
      ];
      expect(rules['cloud-backup'][0].exclude).toContainEqual({
        domain,
        path: '.',
      });
    },
  );
});

describe('resources', () => {
  const resourcePaths = listFiles(`${MAIN}/res`).filter(path =>
    path.includes('.'),
  );
  const xmlPaths = resourcePaths
    .filter(path => path.endsWith('.xml'))
    .map(path => `${MAIN}/res/${path}`);

  function listValueNames(path) {
    return Object.entries(readXml(path).resources?.[0] ?? {}).flatMap(
      ([type, values]) => values.map(({name}) => `@${type}/${name}`),
    );
  }

  test('each resource that the manifest, a theme or an icon names is defined', () => {
    const definedNames = [
      ...resourcePaths.map(path =>
        path.replace(/^([a-z]+).*[/\\](\w+)\.\w+$/, '@$1/$2'),
      ),
      ...xmlPaths.flatMap(listValueNames),
    ];
    const references = [`${MAIN}/AndroidManifest.xml`, ...xmlPaths]
      .flatMap(path => readText(path).match(/@[a-z]+\/\w+/g) ?? [])
      // AppCompat defines these.
      .filter(name => !name.includes('/abc_'));
    expect(references.filter(name => !definedNames.includes(name))).toEqual([]);
  });

  test.each([
    ['mdpi', 48, 108],
    ['hdpi', 72, 162],
    ['xhdpi', 96, 216],
    ['xxhdpi', 144, 324],
    ['xxxhdpi', 192, 432],
  ])(
    'at %s, icons have %i pixels and adaptive layers %i',
    (density, iconSize, layerSize) => {
      const widths = ['', '_round', '_background', '_foreground'].map(
        suffix =>
          readPngHeader(
            `${MAIN}/res/mipmap-${density}/ic_launcher${suffix}.png`,
          ).width,
      );
      expect(widths).toEqual([iconSize, iconSize, layerSize, layerSize]);
    },
  );

  test.each(['ic_launcher', 'ic_launcher_round'])(
    '%s has a monochrome layer',
    name => {
      const [icon] = readXml(`${MAIN}/res/mipmap-anydpi-v26/${name}.xml`)[
        'adaptive-icon'
      ];
      expect(icon.monochrome).toHaveLength(1);
    },
  );

  test.each(Object.values(FONTS))('the assets contain the font %s', family => {
    const [, directory] = buildScript.match(/main\.assets\.srcDir "(.+)"/);
    expect(listFiles(`android/app/${directory}/fonts`)).toContain(
      `${family}.ttf`,
    );
  });
});

describe('build', () => {
  test.each([
    'edgeToEdgeEnabled=true',
    'disableAudioapiFFmpeg=true',
    'disableAudioapiStaticExternalLibs=true',
  ])('gradle.properties sets %s', property => {
    expect(readText('android/gradle.properties').split('\n')).toContain(
      property,
    );
  });

  test('a release is signed only with the upload key', () => {
    const [, releaseType] = buildScript.match(
      /buildTypes \{.*?release \{(.*)/s,
    );
    expect(releaseType.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('the application registers the billing package', () => {
    expect(readText(`${SOURCES}/MainApplication.kt`)).toContain(
      'add(StoreBillingPackage())',
    );
  });
});
