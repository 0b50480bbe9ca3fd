import {existsSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {XMLParser} from 'fast-xml-parser';

/** Each function takes a path from the repository root. */
export const resolvePath = path => resolve(__dirname, '../..', path);

export const checkExists = path => existsSync(resolvePath(path));

export const readText = path => readFileSync(resolvePath(path), 'utf8');

/** Parses well-formed XML. Elements become arrays, and attributes lose their namespace prefix. */
export function readXml(path) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name, jPath, isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(path), true);
}

export function readPngHeader(path) {
  const bytes = readFileSync(resolvePath(path));
  const colorType = bytes[25];
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: (colorType & 4) !== 0,
  };
}
