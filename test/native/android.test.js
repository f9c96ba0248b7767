import path from 'node:path';
import Fonts from 'theme/Fonts';
import {name as appName} from '../../app.json';
import {
  listElements,
  listFiles,
  parseXml,
  readBytes,
  readText,
  loadAutolinkingConfig,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RELEASE_MANIFEST_PATTERN =
  /\/src\/(main|release)\/AndroidManifest\w*\.xml$/;

const config = loadAutolinkingConfig();
const buildScript = readText('android/app/build.gradle');
const xmlPaths = listFiles('android/app/src', /\.xml$/);

const getName = element => element['android:name'];

const isRemoval = element => element['tools:node'] === 'remove';

const listPermissionElements = moduleDirectory =>
  listFiles(moduleDirectory, RELEASE_MANIFEST_PATTERN).flatMap(manifestPath => [
    ...listElements(manifestPath, 'uses-permission'),
    ...listElements(manifestPath, 'uses-permission-sdk-23'),
  ]);

/** Returns the reference, such as '@color/navy', of each resource that the file defines. */
const listDefinedResources = filePath => {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${path.parse(filePath).name}`];
  }
  return ['color', 'string', 'style'].flatMap(tagName =>
    listElements(filePath, tagName).map(({name}) => `@${tagName}/${name}`),
  );
};

test.each(xmlPaths)('%s parses', filePath => {
  expect(() => parseXml(filePath)).not.toThrow();
});

test('the release manifest requests no permission', () => {
  const requests = listPermissionElements('android/app').filter(
    element => !isRemoval(element),
  );

  expect(requests).toEqual([]);
});

test('each permission of a library has a removal entry', () => {
  const libraryPermissions = Object.values(config.dependencies)
    .flatMap(({platforms}) =>
      listPermissionElements(platforms.android.sourceDir),
    )
    .map(getName);

  expect(
    listPermissionElements('android/app').filter(isRemoval).map(getName),
  ).toEqual(expect.arrayContaining(libraryPermissions));
});

test('the system neither backs up nor transfers the database', () => {
  const exclusions = listElements(
    `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
    'exclude',
  );

  expect(listElements(MANIFEST_PATH, 'application')[0]).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(exclusions.filter(({domain}) => domain === 'database')).toHaveLength(
    2,
  );
});

test('uninstalling and clearing storage are guarded', () => {
  expect(listElements(MANIFEST_PATH, 'application')[0]).toMatchObject({
    'android:hasFragileUserData': 'true',
    'android:manageSpaceActivity': 'org.tenturns.app.MainActivity',
  });
});

test('the layout is never right-to-left', () => {
  expect(listElements(MANIFEST_PATH, 'application')[0]).toMatchObject({
    'android:supportsRtl': 'false',
  });
});

test('the activity is full-screen landscape', () => {
  expect(listElements(MANIFEST_PATH, 'activity')[0]).toMatchObject({
    'android:resizeableActivity': 'false',
    'android:screenOrientation': 'sensorLandscape',
  });
});

test('every referenced resource exists', () => {
  // AppCompat defines the resources whose names start with abc_.
  const referencePattern =
    /@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g;
  const references = xmlPaths.flatMap(
    filePath => readText(filePath).match(referencePattern) ?? [],
  );
  const definitions = listFiles(
    `${MAIN_DIRECTORY}/res`,
    /\.(png|xml)$/,
  ).flatMap(listDefinedResources);

  expect(
    references.filter(reference => !definitions.includes(reference)),
  ).toEqual([]);
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'the launcher icons exist at %s',
  density => {
    const iconPaths = listFiles(
      `${MAIN_DIRECTORY}/res/mipmap-${density}`,
      /\.png$/,
    );

    expect(iconPaths.map(iconPath => path.parse(iconPath).name).sort()).toEqual(
      ['ic_launcher', 'ic_launcher_foreground', 'ic_launcher_round'],
    );
  },
);

test.each(Object.values(Fonts))('the %s asset equals its source', fontName => {
  const assetBytes = readBytes(
    `${MAIN_DIRECTORY}/assets/fonts/${fontName}.ttf`,
  );

  expect(assetBytes.equals(readBytes(`src/assets/fonts/${fontName}.ttf`))).toBe(
    true,
  );
});

test('the application id is org.tenturns.app', () => {
  expect(config.project.android.applicationId).toBe('org.tenturns.app');
});

test('the activity starts the component that index.js registers', () => {
  expect(
    readText(`${MAIN_DIRECTORY}/java/org/tenturns/app/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('versionName is read from package.json', () => {
  expect(buildScript).toMatch(/def appVersion = .*package\.json.*\.version\n/);
  expect(buildScript).toContain('versionName appVersion\n');
});

test('a release is signed with the release key', () => {
  expect(buildScript).toMatch(
    /release \{\s+signingConfig signingConfigs\.release\n/,
  );
});
