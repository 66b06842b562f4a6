import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import type { Document } from '@xmldom/xmldom';

/** Throws unless `source` is well-formed. */
export function parseXml(source: string): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(source, 'text/xml');
}
