// The browser app calls its own address, so Expo's server passes the API's paths on.
const http = require("node:http");
const { pipeline } = require("node:stream");

const isApiPath = (url) =>
  /^\/(health|auth|me|users|projects|documents|reports|admin|switches)([/?]|$)/.test(url);

function forwardToApi(request, response) {
  const { url: path, method, headers } = request;
  const target = { host: "127.0.0.1", port: process.env.ORANOTA_API_PORT, path, method, headers };
  const call = http.request(target, (answer) => {
    response.writeHead(answer.statusCode, answer.headers);
    pipeline(answer, response, () => {});
  });
  call.on("error", () => response.destroy());
  response.on("close", () => call.destroy());
  request.pipe(call);
}

module.exports = { forwardToApi, isApiPath };
