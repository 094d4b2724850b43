import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { join } from 'node:path';
import type { Platform } from './phone/state';

export interface Bundle {
  platform: Platform;
  path: string;
  code: string;
  /** The paths of the files that it was built from. */
  sources: string[];
  /** The app's modules, and the library modules that they import. */
  appModuleIds: number[];
  /** Replaces the bundle's positions in a stack trace with source files and lines. */
  symbolicate(stack: string): string;
}

/** Metro ends each module with its id and its imports, and the last sources are in the same order. */
function findAppModuleIds(code: string, sources: string[]): number[] {
  const ends = [...code.matchAll(/\},(\d+),\[([^[\n]*)\]\);$/gm)];
  assert.equal(ends.length, code.match(/^__d\(/gm)?.length, 'Not every module was found');
  return ends
    .filter((_, index) => /^\/?(app|src)\//.test(sources.at(index - ends.length) ?? ''))
    .flatMap(([, id, imports]) => [Number(id), ...JSON.parse(`[${imports}]`)]);
}

/** Reads one platform's bundle from the output of `expo export`. */
export function readBundle(folder: string, platform: Platform): Bundle {
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  const path = join(folder, fileMetadata[platform].bundle);
  const code = readFileSync(path, 'utf8');
  const map = new SourceMap(JSON.parse(readFileSync(`${path}.map`, 'utf8')));
  const { sources } = map.payload;
  const symbolicate = (stack: string): string =>
    stack.replace(/bundle:(\d+):(\d+)/g, (position, line, column) => {
      const entry = map.findEntry(line - 1, column - 1);
      return 'originalSource' in entry
        ? `${entry.originalSource}:${entry.originalLine + 1}`
        : position;
    });
  return {
    platform,
    path,
    code,
    sources,
    appModuleIds: findAppModuleIds(code, sources),
    symbolicate,
  };
}
