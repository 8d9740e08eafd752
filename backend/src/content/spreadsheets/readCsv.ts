import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { TextDecoder } from 'node:util';

import { CsvError, parse } from 'csv-parse';

import { isHeaderRow } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SAMPLE_BYTES = 65_536;
/** Stops an unclosed quote from buffering the rest of the file. */
const MAX_RECORD_BYTES = 1_000_000;
/** The UTF-8 bytes of ç, ã, é and á, as a single-byte encoding shows them. */
const MISDECODED_UTF8_PATTERN = /Ã[§£©¡]/;

type CsvOptions = { encoding: string; onBytesRead: (byteCount: number) => void };

/** Calling the result without `bytes` ends the input. */
function createDecoder(encoding: string): (bytes?: Buffer) => string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  return function decodeBytes(bytes) {
    let text: string;
    try {
      text = decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new Error(
        `the text is not valid ${decoder.encoding}. Save the file as "CSV UTF-8", or pass --encoding windows-1252 (Excel's plain CSV) or --encoding utf-16le (its Unicode text)`,
      );
    }
    if (decoder.encoding !== 'utf-8' && MISDECODED_UTF8_PATTERN.test(text)) {
      throw new Error(`the text is UTF-8, not ${encoding}. Import it without --encoding`);
    }
    return text;
  };
}

/** Question text is full of commas and semicolons, so only the header row shows the delimiter. */
async function findDelimiter(filePath: string, encoding: string): Promise<string | undefined> {
  const sample = await buffer(createReadStream(filePath, { end: HEADER_SAMPLE_BYTES }));
  for (const line of createDecoder(encoding)(sample).split(/[\r\n]+/)) {
    const delimiter = DELIMITERS.find((candidate) => isHeaderRow(line.split(candidate)));
    if (delimiter) return delimiter;
  }
  return undefined;
}

async function* readText(filePath: string, { encoding, onBytesRead }: CsvOptions) {
  const decodeBytes = createDecoder(encoding);
  for await (const bytes of createReadStream(filePath) as AsyncIterable<Buffer>) {
    onBytesRead(bytes.length);
    yield decodeBytes(bytes);
  }
  yield decodeBytes();
}

/** Streams every record, empty ones included. A file without a header row has no records. */
export async function* readCsvRecords(
  filePath: string,
  options: CsvOptions,
): AsyncGenerator<string[]> {
  const delimiter = await findDelimiter(filePath, options.encoding);
  if (!delimiter) return;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    trim: true,
    max_record_size: MAX_RECORD_BYTES,
  });
  try {
    // The callback is empty because `pipeline` also raises any error in the parser's iterator.
    yield* pipeline(readText(filePath, options), parser, () => {});
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const reason =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `the row exceeds ${MAX_RECORD_BYTES} bytes`
        : 'a quote is unclosed or misplaced; enclose the cell in quotes and double those inside it';
    const location = `row ${parser.info.records + 1}, column ${Number(error.index) + 1}`;
    throw new Error(`${location}: ${reason}`, { cause: error });
  }
}
