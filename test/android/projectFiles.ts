import { readFileSync } from 'node:fs';
import path from 'node:path';

export type XmlAttributes = Record<string, string>;

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, relativePath), 'utf8');
}

export function readXmlFile(relativePath: string): string {
  return readProjectFile(relativePath).replace(/<!--.*?-->/gs, '');
}

/** Returns the content of each `tagName` element that has a closing tag. */
export function findContents(xml: string, tagName: string): string[] {
  const pattern = new RegExp(
    `<${tagName}(?:\\s[^>]*)?>(.*?)</${tagName}>`,
    'gs',
  );
  return [...xml.matchAll(pattern)].map(match => match[1]);
}

/** Returns the attributes of each `tagName` element, without namespace prefixes. */
export function findElements(xml: string, tagName: string): XmlAttributes[] {
  const startTags = xml.match(new RegExp(`<${tagName}\\s[^>]*>`, 'g')) ?? [];
  return startTags.map(startTag =>
    Object.fromEntries(
      [...startTag.matchAll(/(\w+)="([^"]*)"/g)].map(([, name, value]) => [
        name,
        value,
      ]),
    ),
  );
}

export function findNames(xml: string, tagName: string): string[] {
  return findElements(xml, tagName).map(element => element.name);
}
