import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import {
  PDFContext,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFObjectParser,
  PDFRawStream,
  PDFRef,
} from 'pdf-lib';
import type { PDFObject } from 'pdf-lib';

const MARKER_SEARCH_BYTES = 1024;
const MAX_OBJECT_BYTES = 16 * 1024;
const MAX_SECTION_COUNT = 64;
const MAX_SUBSECTION_COUNT = 4096;
const MAX_HEADER_BYTES = 64;
const XREF_ENTRY_BYTES = 20;

const OBJECT_HEADER = /^\s*(\d+)\s+\d+\s+obj/;

interface XrefSubsection {
  firstObjectNumber: number;
  entryCount: number;
  offset: number;
}

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return isomorphicDecode(bytes.subarray(0, MARKER_SEARCH_BYTES)).includes(
    '%PDF-',
  );
}

/**
 * Reads single objects of an untrusted PDF through its cross-reference tables.
 * PDFDocument.load is unsuitable: it inflates object streams without a limit
 * and takes quadratic time on malformed input. Here each step reads a bounded
 * number of bytes. Every method throws if the file is malformed.
 */
export class PdfFileReader {
  private readonly context = PDFContext.create();
  /** Newest first, so that an incremental update overrides the original. */
  private readonly subsections: XrefSubsection[] = [];

  constructor(private readonly bytes: Uint8Array) {}

  /**
   * Loads the tables that `resolveObject` uses and returns the newest trailer.
   * Returns null for a cross-reference stream, which an export never has.
   */
  readTrailer(): PDFDict | null {
    const tailOffset = Math.max(0, this.bytes.length - MARKER_SEARCH_BYTES);
    const [, xrefOffset] = this.matchText(
      tailOffset,
      MARKER_SEARCH_BYTES,
      /^[^]*startxref\s+(\d+)\s+%%EOF/,
    );
    if (
      OBJECT_HEADER.test(this.readText(Number(xrefOffset), MAX_HEADER_BYTES))
    ) {
      return null;
    }

    const newestTrailer = this.readSection(Number(xrefOffset));
    let trailer = newestTrailer;
    for (
      let sectionCount = 1;
      trailer.has(PDFName.of('Prev'));
      sectionCount++
    ) {
      if (sectionCount === MAX_SECTION_COUNT) {
        throw new Error(`The Prev chain exceeds ${MAX_SECTION_COUNT} sections`);
      }
      trailer = this.readSection(
        trailer.lookup(PDFName.of('Prev'), PDFNumber).asNumber(),
      );
    }
    return newestTrailer;
  }

  /** Returns the target of a reference, and any other `object` unchanged. */
  resolveObject(object: PDFObject | undefined): PDFObject | undefined {
    return object instanceof PDFRef
      ? this.readIndirectObject(object.objectNumber)
      : object;
  }

  private readSection(sectionOffset: number): PDFDict {
    let offset =
      sectionOffset +
      this.matchText(sectionOffset, MAX_HEADER_BYTES, /^\s*xref/)[0].length;
    while (this.subsections.length < MAX_SUBSECTION_COUNT) {
      const [header, firstObjectNumber, entryCount] = this.matchText(
        offset,
        MAX_HEADER_BYTES,
        /^\s*(?:trailer|(\d+) (\d+)\s+)/,
      );
      offset += header.length;
      if (entryCount === undefined) {
        return this.context.lookup(
          this.parseObject(offset, MAX_OBJECT_BYTES),
          PDFDict,
        );
      }
      this.subsections.push({
        firstObjectNumber: Number(firstObjectNumber),
        entryCount: Number(entryCount),
        offset,
      });
      offset += Number(entryCount) * XREF_ENTRY_BYTES;
    }
    throw new Error(`The file exceeds ${MAX_SUBSECTION_COUNT} subsections`);
  }

  private findObjectOffset(objectNumber: number): number {
    for (const { firstObjectNumber, entryCount, offset } of this.subsections) {
      const index = objectNumber - firstObjectNumber;
      if (index >= 0 && index < entryCount) {
        const entryOffset = offset + index * XREF_ENTRY_BYTES;
        return Number(
          this.matchText(entryOffset, XREF_ENTRY_BYTES, /^(\d{10}) \d{5} n/)[1],
        );
      }
    }
    throw new Error(`No cross-reference entry for object ${objectNumber}`);
  }

  private readIndirectObject(objectNumber: number): PDFObject {
    const headerOffset = this.findObjectOffset(objectNumber);
    const [header, actualNumber] = this.matchText(
      headerOffset,
      MAX_HEADER_BYTES,
      OBJECT_HEADER,
    );
    if (Number(actualNumber) !== objectNumber) {
      throw new Error(
        `Object ${objectNumber} is not at offset ${headerOffset}`,
      );
    }

    const bodyOffset = headerOffset + header.length;
    const terminator = this.matchText(
      bodyOffset,
      MAX_OBJECT_BYTES,
      /endobj|stream\r?\n/,
    );
    const object = this.parseObject(bodyOffset, terminator.index);
    if (terminator[0] === 'endobj') {
      return object;
    }

    const dict = this.context.lookup(object, PDFDict);
    const start = bodyOffset + terminator.index + terminator[0].length;
    const end = start + dict.lookup(PDFName.Length, PDFNumber).asNumber();
    return PDFRawStream.of(dict, this.bytes.subarray(start, end));
  }

  private parseObject(offset: number, byteCount: number): PDFObject {
    return PDFObjectParser.forBytes(
      this.bytes.subarray(offset, offset + byteCount),
      this.context,
    ).parseObject();
  }

  private readText(offset: number, byteCount: number): string {
    return isomorphicDecode(this.bytes.subarray(offset, offset + byteCount));
  }

  private matchText(
    offset: number,
    byteCount: number,
    pattern: RegExp,
  ): RegExpExecArray {
    const match = pattern.exec(this.readText(offset, byteCount));
    if (!match) {
      throw new Error(`No match for ${pattern.source} at offset ${offset}`);
    }
    return match;
  }
}
