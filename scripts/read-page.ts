// Reads saved pages with the app's own decoder and reader, and prints one JSON line for each.
import { readFile } from 'node:fs/promises';
import type { FetchedMetadata } from '../src/domain/types';
import { MetadataError } from '../src/services/metadata/errors';
import { readPage } from '../src/services/metadata/reader';
import { explainPage } from './explainPage';

/** Why a price is offered is part of the explanation, and not of the plain output. */
function withPlainPrices(details: FetchedMetadata): FetchedMetadata {
  const otherPrices = details.otherPrices.map(({ price, currency }) => ({ price, currency }));
  return { ...details, otherPrices };
}

async function describe(read: typeof readPage, file: string, url: string): Promise<object> {
  try {
    const bytes = await readFile(file);
    const details = await read({ bytes, contentType: 'text/html', url, otherImages: true });
    return read === explainPage ? details : withPlainPrices(details);
  } catch (error) {
    if (error instanceof MetadataError) return { error: error.message };
    throw error;
  }
}

async function main(args: string[]): Promise<void> {
  const pairs = args.filter((arg) => arg !== '--explain');
  const read = pairs.length < args.length ? explainPage : readPage;
  if (pairs.length === 0 || pairs.length % 2 !== 0) {
    throw new Error('Usage: npm run -s read-page -- [--explain] FILE URL [FILE URL …]');
  }
  for (let index = 0; index < pairs.length; index += 2) {
    const [file = '', url = ''] = pairs.slice(index, index + 2);
    console.log(JSON.stringify(await describe(read, file, url)));
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
