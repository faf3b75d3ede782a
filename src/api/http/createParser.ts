import { HTTPParser, type OnHeadersCompleteParser } from 'http-parser-js';

const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+:/;
const RELEVANT_HEADER_PATTERN =
  /^(?:authorization|content-length|expect|transfer-encoding):/i;
const ORIGIN_PATTERN = /^https?:\/\/[^/]*/i;

export interface RequestHead {
  method: string;
  path: string;
  authorization: string | undefined;
  contentLength: number | undefined;
  /** Lowercase. */
  transferEncoding: string | undefined;
  expectsContinue: boolean;
}

interface ParserListener {
  onHead(head: RequestHead): void;
  /** `bytes` has no chunk framing. */
  onBody(bytes: Uint8Array): void;
  onComplete(): void;
}

type Parser = InstanceType<typeof HTTPParser>;
type ParsedHead = Parameters<OnHeadersCompleteParser>[0];

/** Keys are lowercase names. The values of a repeated header are joined. */
function collectHeaders(namesAndValues: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (let index = 0; index < namesAndValues.length; index += 2) {
    const name = namesAndValues[index].toLowerCase();
    const value = namesAndValues[index + 1];
    const previousValue = headers.get(name);
    headers.set(name, previousValue ? `${previousValue}, ${value}` : value);
  }
  return headers;
}

function toRequestHead(info: ParsedHead): RequestHead {
  const headers = collectHeaders(info.headers);
  const contentLength = headers.get('content-length');
  const isHttp10 = info.versionMajor === 1 && info.versionMinor === 0;
  return {
    method: HTTPParser.methods[info.method],
    path: info.url.split('?', 1)[0].replace(ORIGIN_PATTERN, ''),
    authorization: headers.get('authorization'),
    // The parser has checked that each value is an integer, and that repeats agree.
    contentLength: contentLength ? parseInt(contentLength, 10) : undefined,
    transferEncoding: headers.get('transfer-encoding')?.toLowerCase(),
    expectsContinue:
      !isHttp10 && headers.get('expect')?.toLowerCase() === '100-continue',
  };
}

/**
 * Filters the header and trailer lines that reach http-parser-js. It takes
 * quadratic time on a folded line, and skips a chunked body after `Upgrade`.
 */
function parseHeaderLine(line: string, namesAndValues: string[]): void {
  if (!HEADER_NAME_PATTERN.test(line)) {
    // `execute` returns this error.
    throw new Error('Header line is not "name: value"');
  }
  if (RELEVANT_HEADER_PATTERN.test(line)) {
    HTTPParser.prototype.parseHeader(line, namesAndValues);
  }
}

export function createParser(listener: ParserListener): Parser {
  const parser = new HTTPParser(HTTPParser.REQUEST);
  parser.parseHeader = parseHeaderLine;
  parser[HTTPParser.kOnHeadersComplete] = info =>
    listener.onHead(toRequestHead(info));
  parser[HTTPParser.kOnBody] = listener.onBody;
  parser[HTTPParser.kOnMessageComplete] = listener.onComplete;
  return parser;
}
