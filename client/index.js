export { createEmitter, createObservable } from "./observable.js";
export { createQueue } from "./queue.js";
export { createRuntime } from "./runtime.js";
export { isUnanswered } from "./session/http.js";
export { extensionOf } from "./store/folder.js";
export { multipartRequest } from "./sync/multipart.js";
