// Reads lists with the app's own importer and its first guesses, and prints one JSON line for each.
import { readFile, stat } from 'node:fs/promises';
import { checkSize, textOfFile } from '../src/domain/import/intake';
import { readWishes } from '../src/domain/import/reading';
import { findSource } from '../src/domain/import/source';
import { ImportRefusal, type Choices } from '../src/domain/import/types';
import { runInSlices } from '../src/services/runInSlices';

/** As on a phone set to the United States. */
const CHOICES: Choices = { locale: 'en-US', currency: 'USD', keepExtras: true, answers: {} };

async function describe(file: string): Promise<object> {
  try {
    checkSize((await stat(file)).size);
    const source = await runInSlices(findSource(textOfFile(await readFile(file)), file));
    const { wishes, skipped, questions } = await runInSlices(readWishes(source, CHOICES));
    const flat = wishes.map(({ fields, ...rest }) => ({ ...fields, ...rest }));
    return { wishes: flat, skipped, questions };
  } catch (error) {
    const isFileError = error instanceof Error && 'syscall' in error;
    if (error instanceof ImportRefusal || isFileError) return { error: error.message };
    throw error;
  }
}

async function main(files: string[]): Promise<void> {
  if (files.length === 0) throw new Error('Usage: npm run -s read-list -- FILE…');
  for (const file of files) console.log(JSON.stringify(await describe(file)));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
