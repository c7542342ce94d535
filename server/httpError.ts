import type { FastifyError } from 'fastify';

/** An error whose `code` and `message` are safe to send to the client. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** Replaces the message of any other error, because it may quote the request body. */
export function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new HttpError(413, 'request_too_large', 'The body is too large');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(400, 'invalid_request', 'Expected a JSON body');
  }
  return new HttpError(500, 'internal_error', `Unexpected ${error.name}`);
}
