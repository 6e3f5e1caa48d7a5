/**
 * The `data` and `headers` of a request with text fields and then one file. React Native's FormData
 * sends whole files only and its Blob cannot be made from bytes, so the body is put together here.
 */
export function multipartRequest(boundary, fields, bytes, file = {}) {
  const part = (name) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const texts = Object.entries(fields).map(([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`);
  const fileName = file.name?.replace(/["\\\r\n]/g, "_") ?? "file";
  const type = `Content-Type: ${file.mimeType || "application/octet-stream"}`;
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `${texts.join("")}${part("file")}; filename="${fileName}"\r\n${type}\r\n\r\n`,
  );
  const foot = encoder.encode(`\r\n--${boundary}--\r\n`);

  const body = new Uint8Array(head.length + bytes.length + foot.length);
  body.set(head);
  body.set(bytes, head.length);
  body.set(foot, head.length + bytes.length);
  return {
    data: body.buffer,
    headers: { "Content-Type": `multipart/form-data; boundary=${boundary}` },
  };
}
