import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

export const resolvePath = (...segments) =>
  path.resolve(ROOT_DIRECTORY, ...segments);

export const readBytes = filePath => fs.readFileSync(resolvePath(filePath));

export const readText = filePath => readBytes(filePath).toString();

/** Lists the files under directory whose path matches pattern, relative to the project root. */
export const listFiles = (directory, pattern) =>
  fs
    .readdirSync(resolvePath(directory), {recursive: true})
    .map(entry => path.relative(ROOT_DIRECTORY, resolvePath(directory, entry)))
    .filter(filePath => pattern.test(filePath));

export const isMissing = filePath => !fs.existsSync(resolvePath(filePath));

/** Throws unless the file is well-formed XML. */
export const parseXml = filePath =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    readText(filePath),
    'text/xml',
  );

/** Returns the attributes of each tagName element in the XML file. */
export const listElements = (filePath, tagName) =>
  Array.from(parseXml(filePath).getElementsByTagName(tagName), element =>
    Object.fromEntries(
      Array.from(element.attributes, ({name, value}) => [name, value]),
    ),
  );

/** Runs the command from which Gradle and CocoaPods get their list of libraries. */
export const loadAutolinkingConfig = () =>
  JSON.parse(
    execFileSync('npx', ['react-native', 'config'], {cwd: ROOT_DIRECTORY}),
  );
