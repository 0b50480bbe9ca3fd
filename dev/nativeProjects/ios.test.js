import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import {FONTS} from '../../src/constants/theme';
import {
  checkExists,
  readPngHeader,
  readText,
  resolvePath,
} from '../testing/projectFiles';

const APP = 'ios/Pitchline';
const ICON_DIRECTORY = `${APP}/Images.xcassets/AppIcon.appiconset`;

const info = plist.parse(readText(`${APP}/Info.plist`));
const privacyManifest = plist.parse(readText(`${APP}/PrivacyInfo.xcprivacy`));
const project = xcode
  .project(resolvePath(`${APP}.xcodeproj/project.pbxproj`))
  .parseSync();
const {objects} = project.hash.project;

// The parser keeps quotes, and stores each comment as a string beside its object.
const removeQuotes = text => text.replaceAll('"', '');
const listObjects = type =>
  Object.values(objects[type]).filter(value => value.isa);

/** Resolves a file reference or a group through its parent groups. */
function getProjectPath(id) {
  const {path = ''} = objects.PBXFileReference[id] ?? objects.PBXGroup[id];
  const parentId = Object.keys(objects.PBXGroup).find(groupId =>
    objects.PBXGroup[groupId].children?.some(({value}) => value === id),
  );
  return join(parentId ? getProjectPath(parentId) : 'ios', removeQuotes(path));
}

function listPhasePaths(type) {
  const [phase] = listObjects(type);
  return phase.files.map(({value}) =>
    getProjectPath(objects.PBXBuildFile[value].fileRef),
  );
}

const sourcePaths = listPhasePaths('PBXSourcesBuildPhase');
const resourcePaths = listPhasePaths('PBXResourcesBuildPhase');
const resourceNames = resourcePaths.map(path => basename(path));

describe('Xcode project', () => {
  test.each(['Debug', 'Release'])(
    '%s builds com.pitchline.app for iPhone, at the version of package.json',
    name => {
      const {buildSettings} = listObjects('XCBuildConfiguration').find(
        configuration =>
          configuration.name === name &&
          configuration.buildSettings.PRODUCT_NAME,
      );
      expect(buildSettings).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: 'com.pitchline.app',
        MARKETING_VERSION: packageJson.version,
        TARGETED_DEVICE_FAMILY: 1,
      });
    },
  );

  test('compiles exactly the source files on disk', () => {
    const expectedPaths = readdirSync(resolvePath(APP), {recursive: true})
      .filter(path => /\.(swift|mm?)$/.test(path))
      .map(path => join(APP, path));
    expect(new Set(sourcePaths)).toEqual(new Set(expectedPaths));
  });

  test('each resource exists', () => {
    expect(resourcePaths.filter(path => !checkExists(path))).toEqual([]);
  });

  test.each([
    `${info.UILaunchStoryboardName}.storyboard`,
    'Colors.xcassets',
    'Images.xcassets',
    'PrivacyInfo.xcprivacy',
    ...Object.values(FONTS).map(family => `${family}.ttf`),
  ])('bundles %s', name => {
    expect(resourceNames).toContain(name);
  });

  test('the app delegate starts the component that index.js registers', () => {
    expect(readText(`${APP}/AppDelegate.swift`)).toContain(
      `withModuleName: "${appJson.name}"`,
    );
  });
});

describe('Info.plist', () => {
  test('has the display name of app.json', () => {
    expect(info.CFBundleDisplayName).toBe(appJson.displayName);
  });

  test('names a compiled scene delegate, which the iOS 27 SDK requires', () => {
    const [{UISceneDelegateClassName}] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = UISceneDelegateClassName.replace(
      '$(PRODUCT_MODULE_NAME).',
      '',
    );
    expect(sourcePaths).toContain(`${APP}/${className}.swift`);
  });

  test('allows only the portrait orientation', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('has purpose strings for the microphone and for the Photos framework that libraries link', () => {
    const entries = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(entries)).toEqual({
      NSMicrophoneUsageDescription: expect.stringContaining('Pitchline'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Pitchline'),
    });
  });

  test("registers the theme's fonts and the icon font", () => {
    const families = [...Object.values(FONTS), 'MaterialDesignIcons'];
    expect(new Set(info.UIAppFonts)).toEqual(
      new Set(families.map(family => `${family}.ttf`)),
    );
  });

  test('exports the layer file type', () => {
    expect(info.UTExportedTypeDeclarations).toMatchObject([
      {
        UTTypeConformsTo: expect.arrayContaining(['public.data']),
        UTTypeTagSpecification: {
          'public.filename-extension': ['pitchline'],
          'public.mime-type': ['application/x-pitchline'],
        },
      },
    ]);
  });

  test('opens the exported type', () => {
    const [{UTTypeIdentifier}] = info.UTExportedTypeDeclarations;
    expect(info.CFBundleDocumentTypes).toMatchObject([
      {LSHandlerRank: 'Owner', LSItemContentTypes: [UTTypeIdentifier]},
    ]);
  });

  test('receives a copy of an opened file, since the picker adapter moves it', () => {
    expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

describe('privacy manifest', () => {
  test('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('gives the reason for reading the free disk space', () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    });
  });
});

test.each(JSON.parse(readText(`${ICON_DIRECTORY}/Contents.json`)).images)(
  'the $size icon at $scale is opaque and of that size',
  ({filename, size, scale}) => {
    const width = parseFloat(size) * parseFloat(scale);
    expect(readPngHeader(`${ICON_DIRECTORY}/${filename}`)).toEqual({
      width,
      height: width,
      hasAlpha: false,
    });
  },
);

test.each([
  "setup_permissions(['Microphone'])",
  "ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'",
  "ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'",
])('the Podfile has the line %s', line => {
  expect(readText('ios/Podfile').split('\n')).toContain(line);
});
