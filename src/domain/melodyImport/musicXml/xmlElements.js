import {XMLParser} from 'fast-xml-parser';
import {callParser} from '../importErrors';

/** @typedef {{name: string, attributes: Record<string, string>, children: XmlElement[], text: string}} XmlElement */

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  // Also enables numeric character references.
  htmlEntities: true,
  jPath: false,
});

function createElement(name, nodes, attributes = {}) {
  const element = {name, attributes, children: [], text: ''};
  for (const node of nodes) {
    const [key] = Object.keys(node);
    if (key === TEXT_KEY) {
      element.text += node[key];
    } else {
      element.children.push(
        createElement(key, node[key], node[ATTRIBUTES_KEY]),
      );
    }
  }
  return element;
}

/** @returns {XmlElement} A nameless element whose children are the top-level elements of `xml`. */
export const parseXml = xml =>
  callParser(() => createElement('', parser.parse(xml)));

// The accessors accept an undefined `element`, so that they can be nested.

export const findChild = (element, name) =>
  element?.children.find(child => child.name === name);

export const listChildren = (element, name) =>
  element?.children.filter(child => child.name === name) ?? [];

export const readText = (element, name) => findChild(element, name)?.text ?? '';

/** Returns a child's text as a finite number, or undefined. */
export function readNumber(element, name) {
  const value = parseFloat(readText(element, name));
  return Number.isFinite(value) ? value : undefined;
}
