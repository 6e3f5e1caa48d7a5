// As much of React Native's XMLHttpRequest as axios uses, on real sockets.
import { request } from "node:http";
import { buffer } from "node:stream/consumers";
import { system } from "./system";

globalThis.XMLHttpRequest = class extends EventTarget {
  upload = new EventTarget();
  onloadend = null;
  headers = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  getAllResponseHeaders() {
    return Object.entries(this.answer?.headers ?? {})
      .map((header) => header.join(": "))
      .join("\r\n");
  }

  async exchange(body) {
    if (!system.hasNetwork()) throw new Error("No network");
    this.answer = await new Promise((resolve, reject) => {
      this.call = request(this.url, { method: this.method, headers: this.headers }, resolve);
      this.call.on("error", reject).end(body?.byteLength ? new Uint8Array(body) : body);
    });
    const bytes = await buffer(this.answer);
    this.status = this.answer.statusCode;
    this.response = new Uint8Array(bytes).buffer;
    this.responseText = bytes.toString();
  }

  // Every failure is a bare network error, as on Android.
  send(body) {
    this.exchange(body).then(
      () => this.onloadend(),
      () => this.onerror(),
    );
  }

  abort() {
    this.call?.destroy();
  }
};
