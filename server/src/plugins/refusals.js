import { ERROR_STATUS, Refusal, translator } from "@oranota/domain";
import fastifyPlugin from "fastify-plugin";

const english = translator("en");
const CODE_OF_STATUS = {
  404: "NOT_FOUND",
  408: "REQUEST_TIMEOUT",
  413: "TOO_LARGE",
  416: "RANGE_INVALID",
  429: "TOO_MANY_REQUESTS",
};

const CODE_OF_PARSER_ERROR = {
  HPE_HEADER_OVERFLOW: "TOO_LARGE",
  HPE_INVALID_URL: "INVALID_INPUT",
  HPE_INVALID_HEADER_TOKEN: "INVALID_INPUT",
  HPE_INVALID_CONTENT_LENGTH: "INVALID_INPUT",
};

/** Gives what a zod schema makes of the input, or throws the refusal that names the wrong fields. */
export function checked(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const fields = error.issues
    .slice(0, 10)
    .map(({ path, message }) => ({ path: path.join("."), message }));
  throw new Refusal("INVALID_INPUT", { fields });
}

function codeOf(error) {
  if (error instanceof Refusal) return error.code;
  const isCallersFault = error.statusCode >= 400 && error.statusCode < 500;
  return isCallersFault ? (CODE_OF_STATUS[error.statusCode] ?? "INVALID_INPUT") : "SERVER_ERROR";
}

const bodyOf = (code, details) => ({
  error: { code, message: english(`errors.${code}`), details },
});

/**
 * Answers what Node could not read as a request. One that merely broke off gets no answer, since a
 * device would take a refusal for final.
 */
export function refuseOnSocket(error, socket) {
  const code = CODE_OF_PARSER_ERROR[error.code];
  if (code && socket.writable) {
    const body = JSON.stringify(bodyOf(code));
    const headers = `Content-Type: application/json\r\nContent-Length: ${Buffer.byteLength(body)}`;
    socket.write(
      `HTTP/1.1 ${ERROR_STATUS[code]} Refused\r\nConnection: close\r\n${headers}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}

export function sendRefusal(error, request, reply) {
  const code = codeOf(error);
  const status = ERROR_STATUS[code];
  // A caller that hung up in mid-request is everyday life on a building site.
  if (status >= 500 && !request.raw.socket?.destroyed) request.log.error(error);
  const details = error instanceof Refusal ? error.details : undefined;
  return reply
    .code(status)
    .headers(error.headers ?? {})
    .type("application/json")
    .send(bodyOf(code, details));
}

/** Checks requests against their routes' zod schemas, and answers every error in the one shape. */
export default fastifyPlugin(async (app) => {
  app.setValidatorCompiler(({ schema }) => (input) => ({ value: checked(schema, input) }));
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => sendRefusal(new Refusal("NOT_FOUND"), request, reply));
});
