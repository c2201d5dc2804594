import { XMLParser } from 'fast-xml-parser';
import fs from 'node:fs';
import { join } from 'node:path';

export const ANDROID = 'android/app/src/main';
export const KOTLIN = `${ANDROID}/java/com/fourline/logbook`;
export const IOS = 'ios/Fourline';

export const inProject = path => join(__dirname, '../..', path);
export const read = path => fs.readFileSync(inProject(path), 'utf8');

export const filesUnder = folder =>
  fs
    .readdirSync(inProject(folder), { recursive: true })
    .map(path => `${folder}/${path}`)
    .filter(
      path => !path.includes('/.') && fs.statSync(inProject(path)).isFile(),
    );

/** The first group of every match. */
export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Elements are always arrays, and attributes lose their `android:` prefix. */
export const readXml = path =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(read(path), true);

function plistValue(node) {
  const [[type, children]] = Object.entries(node);
  if (type === 'true' || type === 'false') {
    return type === 'true';
  }
  if (type !== 'array' && type !== 'dict') {
    return children[0]?.['#text'] ?? '';
  }
  const items = children.map(plistValue);
  return type === 'array'
    ? items
    : Object.fromEntries(
        items.flatMap((key, i) => (i % 2 ? [] : [[key, items[i + 1]]])),
      );
}

export function readPlist(path) {
  const nodes = new XMLParser({ preserveOrder: true }).parse(read(path), true);
  return plistValue(nodes.find(node => node.plist).plist[0]);
}
