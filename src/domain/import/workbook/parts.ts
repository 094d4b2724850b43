// An .xlsx file is a zip of XML files, which its standard calls parts.
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';
import type { Steps } from '../../utils/steps';
import { checkLimit } from '../intake';
import { ImportError } from '../types';

/** Keyed by their paths in lower case, because the names of parts ignore case. */
export type WorkbookParts = Map<string, Uint8Array>;

export interface XmlElement {
  /** Without its namespace prefix. */
  tag: string;
  /** As written. Pass any that holds text through `decodeAttribute`. */
  attributes: Record<string, string | undefined>;
  /** Its own text, without its children's. */
  text: string;
  parent: XmlElement | undefined;
}

const BYTES_PER_STEP = 8000;

export function refuseAsDamaged(): never {
  throw new ImportError(
    'This workbook is damaged: part of it is missing or unreadable. Open it in a spreadsheet app and save it again.'
  );
}

/** Spreadsheets write a character that XML cannot hold as `_x000D_`. */
export function decodeEscapes(text: string): string {
  if (!text.includes('_x')) return text;
  return text.replace(/_x([\dA-Fa-f]{4})_/g, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16))
  );
}

export const decodeAttribute = (value = ''): string => decodeEscapes(decodeXML(value));

/** Visits each element as it closes, so children come before their parent. A missing part has none. */
export function* forEachElement(
  bytes: Uint8Array | undefined,
  visit: (element: XmlElement) => void
): Steps {
  if (!bytes) return;
  const parser = new Parser();
  const decoder = new TextDecoder();
  let current: XmlElement | undefined;
  let offset = 0;
  let lastTagOffset = 0;

  parser.on('openTag', (name, getAttributes) => {
    const tag = name.slice(name.indexOf(':') + 1);
    current = { tag, attributes: getAttributes(), text: '', parent: current };
    lastTagOffset = offset;
  });
  parser.on('text', (text) => current && (current.text += decodeXML(text)));
  parser.on('cdata', (text) => current && (current.text += text));
  parser.on('closeTag', () => {
    if (current) visit(current);
    current = current?.parent;
  });
  parser.on('error', refuseAsDamaged);

  for (; offset < bytes.length; offset += BYTES_PER_STEP) {
    // The parser scans an unfinished tag or text again at each step, so it must not grow for ever.
    checkLimit('rowLength', offset - lastTagOffset - BYTES_PER_STEP);
    const chunk = bytes.subarray(offset, offset + BYTES_PER_STEP);
    parser.write(decoder.decode(chunk, { stream: true }));
    yield;
  }
  parser.end();
}

export interface Relationship {
  type: string;
  /** The path of another part, or a web address. */
  target: string;
}

/** What a part refers to, by relationship id. */
export function* readRelationships(
  parts: WorkbookParts,
  path: string
): Steps<Map<string, Relationship>> {
  const relationships = new Map<string, Relationship>();
  yield* forEachElement(parts.get(path.replace(/[^/]*$/, '_rels/$&.rels')), ({ attributes }) => {
    const { Id: id, Type: type = '', Target: target } = attributes;
    if (id) relationships.set(id, { type, target: decodeAttribute(target) });
  });
  return relationships;
}

/** An element's `r:id`, whatever its namespace prefix. */
export function getRelationshipId({ attributes }: XmlElement): string {
  return Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1] ?? '';
}
