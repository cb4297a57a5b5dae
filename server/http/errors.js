import {serverText} from '../../src/localization/server.js';

/** A refusal that the caller can act on. `details` join `{code, message}` in the answer. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details) {
    super(message);
    this.statusCode = statusCode;
    this.body = {code, message, ...details};
  }
}

/** A refusal that a form shows beside one field. */
export const fieldError = (statusCode, code, field, message) =>
  new ApiError(statusCode, code, message, {fields: {[field]: message}});

const notFound = () => new ApiError(404, 'notFound', serverText.notFound);

function toApiError(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    const kilobytes = Math.round(request.routeOptions.bodyLimit / 1024);
    return new ApiError(413, 'tooLarge', serverText.tooLarge(kilobytes));
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid', error.message);
  }
  request.log.error({err: error, req: request}, 'Request failed');
  return new ApiError(500, 'failed', serverText.failed);
}

export function answerError(error, request, reply) {
  const {statusCode, body} = toApiError(error, request);
  reply.code(statusCode).send(body);
}

export const answerNotFound = (request, reply) =>
  answerError(notFound(), request, reply);
