import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import Fonts from 'theme/Fonts';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {
  isMissing,
  listElements,
  listFiles,
  parseXml,
  readBytes,
  readText,
  resolvePath,
} from './projectFiles';

const ASSET_CATALOG = 'ios/TenTurns/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = plist.parse(readText('ios/TenTurns/Info.plist'));
const {objects} = xcode
  .project(resolvePath('ios/TenTurns.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;

// The parser keeps a value's quotes, and stores each object's comment as a sibling string.
const removeQuotes = value => value.replaceAll('"', '');
const listObjects = sectionName =>
  Object.values(objects[sectionName]).filter(
    value => typeof value === 'object',
  );

const listBuildPhasePaths = sectionName =>
  listObjects(sectionName)
    .flatMap(buildPhase => buildPhase.files)
    .map(({value: buildFileId}) => objects.PBXBuildFile[buildFileId].fileRef)
    .map(fileId =>
      path.join('ios', removeQuotes(objects.PBXFileReference[fileId].path)),
    );

const sourcePaths = listBuildPhasePaths('PBXSourcesBuildPhase');
const resourcePaths = listBuildPhasePaths('PBXResourcesBuildPhase');
const targetConfigurations = listObjects('XCBuildConfiguration').filter(
  ({buildSettings}) => buildSettings.INFOPLIST_FILE,
);

test.each([
  ...listFiles('ios/TenTurns', /\.(plist|storyboard|xcprivacy)$/),
  ...listFiles('ios/TenTurns.xcodeproj', /\.xcscheme$/),
])('%s parses', filePath => {
  expect(() => parseXml(filePath)).not.toThrow();
});

test('the target compiles exactly the Swift files that exist', () => {
  expect(new Set(sourcePaths)).toEqual(
    new Set(listFiles('ios/TenTurns', /\.swift$/)),
  );
});

test('every resource of the target exists', () => {
  expect(resourcePaths.filter(isMissing)).toEqual([]);
});

test("UIAppFonts lists exactly the theme's fonts", () => {
  expect(infoPlist.UIAppFonts).toEqual(
    Object.values(Fonts).map(fontName => `${fontName}.ttf`),
  );
});

test.each(Object.values(Fonts))('%s is a resource of the target', fontName => {
  expect(resourcePaths).toContain(`src/assets/fonts/${fontName}.ttf`);
});

test('every image in the asset catalog exists', () => {
  const imagePaths = listFiles(
    ASSET_CATALOG,
    /\.(appiconset|imageset)$/,
  ).flatMap(directory =>
    JSON.parse(readText(`${directory}/Contents.json`)).images.map(
      ({filename}) => `${directory}/${filename}`,
    ),
  );

  expect(imagePaths.filter(isMissing)).toEqual([]);
});

test("the launch screen's image is in the asset catalog", () => {
  const [{image}] = listElements(
    `ios/TenTurns/${infoPlist.UILaunchStoryboardName}.storyboard`,
    'imageView',
  );

  expect(isMissing(`${ASSET_CATALOG}/${image}.imageset`)).toBe(false);
});

test('the app icon has no alpha channel, which App Store Connect rejects', () => {
  const iconBytes = readBytes(
    `${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
  );

  expect(iconBytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

describe.each(targetConfigurations)(
  'the $name configuration',
  ({buildSettings}) => {
    test("has package.json's version", () => {
      expect(buildSettings.MARKETING_VERSION).toBe(version);
    });

    test('has the bundle id org.tenturns.app', () => {
      expect(removeQuotes(buildSettings.PRODUCT_BUNDLE_IDENTIFIER)).toBe(
        'org.tenturns.app',
      );
    });

    test('targets iPhone and iPad', () => {
      expect(buildSettings.TARGETED_DEVICE_FAMILY).toBe('"1,2"');
    });
  },
);

test('the scene manifest names SceneDelegate', () => {
  expect(
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations,
  ).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ],
  });
});

test('the scene starts the component that index.js registers', () => {
  expect(readText('ios/TenTurns/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('the app is full-screen landscape', () => {
  expect(infoPlist).toMatchObject({
    UIRequiresFullScreen: true,
    UISupportedInterfaceOrientations: [
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ],
  });
});

test('Info.plist has no empty value', () => {
  expect(Object.values(infoPlist)).not.toContain('');
});

test('the privacy manifest declares no collected data', () => {
  expect(
    plist.parse(readText('ios/TenTurns/PrivacyInfo.xcprivacy')),
  ).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});
