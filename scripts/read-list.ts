// Reads lists with the app's own importer and its first guesses, and prints one JSON line for each.
import { open } from 'node:fs/promises';
import { dateToDay } from '../src/domain/dates/dates';
import { amountPaid } from '../src/domain/import/batch';
import { readRows } from '../src/domain/import/reading';
import { ImportError, type ImportChoices, type ParsedList } from '../src/domain/import/types';
import { readListFile } from '../src/services/lists/readListFile';
import { runInSlices } from '../src/services/scheduling/runInSlices';

/** As on a phone set to the United States. */
const CHOICES: ImportChoices = {
  locale: 'en-US',
  today: dateToDay(new Date()),
  currency: 'USD',
  keepExtras: true,
  answers: {},
};

async function parse(path: string): Promise<ParsedList> {
  const handle = await open(path);
  const read = async (start: number, length: number): Promise<Uint8Array> => {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, start);
    return buffer.subarray(0, bytesRead);
  };
  return readListFile({ size: (await handle.stat()).size, read }, path).finally(() =>
    handle.close()
  );
}

async function describe(path: string): Promise<object> {
  try {
    const { rows, questions } = await runInSlices(readRows((await parse(path)).tables, CHOICES));
    const wishes = rows
      .filter(({ reason }) => !reason)
      .map(({ fields, line, list, remarks }) => {
        const paid = fields.paid === 'price' ? amountPaid(fields, CHOICES.currency) : fields.paid;
        return {
          ...fields,
          paid: undefined,
          amountPaid: paid?.amount ?? null,
          paidCurrency: paid?.currency ?? null,
          line,
          list,
          remarks: remarks.map(({ text }) => text),
        };
      });
    const skipped = rows.flatMap(({ line, written: text, reason }) =>
      reason ? { line, text, reason } : []
    );
    return { wishes, skipped, questions };
  } catch (error) {
    const isFileError = error instanceof Error && 'syscall' in error;
    if (error instanceof ImportError || isFileError) return { error: error.message };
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
