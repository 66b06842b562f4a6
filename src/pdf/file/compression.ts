import pako from 'pako';
import { PDFName, PDFRawStream } from 'pdf-lib';
import type { PDFContext } from 'pdf-lib';
import { concatBytes } from '../../lib/bytes';
import { yieldToUi } from '../progress';
import type { ProgressReporter } from '../progress';

const CHUNK_BYTES = 256 * 1024;

async function deflateBytes(
  bytes: Uint8Array,
  onChunk: () => Promise<void>,
): Promise<Uint8Array> {
  const deflater = new pako.Deflate({ level: 1 });
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    deflater.push(bytes.subarray(offset, end), end >= bytes.length);
    await onChunk();
  }
  return deflater.result as Uint8Array;
}

/**
 * Deflates streams, in object order, until all of them together take at most
 * `maxByteCount`. Without a JIT, deflating is the slowest step of an
 * export, so a document that is already small enough stays uncompressed.
 */
export async function compressStreams(
  context: PDFContext,
  maxByteCount: number,
  reportProgress: ProgressReporter,
): Promise<void> {
  const streams = context
    .enumerateIndirectObjects()
    .flatMap(([ref, object]) =>
      object instanceof PDFRawStream ? [{ ref, stream: object }] : [],
    );
  const totalByteCount = streams.reduce(
    (sum, { stream }) => sum + stream.contents.length,
    0,
  );
  const excessByteCount = totalByteCount - maxByteCount;

  let savedByteCount = 0;
  for (const { ref, stream } of streams) {
    if (savedByteCount >= excessByteCount) {
      return;
    }
    const fraction = savedByteCount / excessByteCount;
    const contents = await deflateBytes(stream.contents, () =>
      reportProgress(fraction),
    );
    if (contents.length < stream.contents.length) {
      stream.dict.set(PDFName.of('Filter'), PDFName.FlateDecode);
      context.assign(ref, PDFRawStream.of(stream.dict, contents));
      savedByteCount += stream.contents.length - contents.length;
    }
  }
}

/** Throws if `bytes` is not zlib data, or as soon as the output exceeds `maxByteCount`. */
export async function inflateBytes(
  bytes: Uint8Array,
  maxByteCount: number,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new pako.Inflate({ chunkSize: CHUNK_BYTES });
  inflater.onData = (chunk: Uint8Array): void => {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) {
      throw new Error(`Inflated data exceeds maxByteCount ${maxByteCount}`);
    }
    chunks.push(chunk);
  };

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    if (!inflater.push(bytes.subarray(offset, end), end >= bytes.length)) {
      throw new Error(`Invalid zlib data in the chunk at offset ${offset}`);
    }
    await yieldToUi();
  }
  return concatBytes(...chunks);
}
