export const SWITCHES = {
  slow: "Slow: every answer comes after the app has given up",
  offline: "Offline: every connection is cut",
  refusing: "Refusing: reports, projects, files and e-mails are refused",
};

const checkbox = (name, isOn) =>
  `<p><label><input type="checkbox" name="${name}" ${isOn ? "checked" : ""}> ${SWITCHES[name]}</label>`;

const page = (switches) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>Oranota stand-in</title>
<form style="font: 18px system-ui; margin: 32px" onchange="this.submit()">
  <h1>Stand-in server</h1>
  <input type="hidden" name="set">
  ${Object.keys(SWITCHES)
    .map((name) => checkbox(name, switches[name]))
    .join("")}
</form>`;

/** A page that shows and sets the stand-in's switches. */
export default async function switchboard(app, { switches }) {
  app.get("/switches", ({ query }, reply) => {
    if (!("set" in query)) return reply.type("text/html").send(page(switches));
    for (const name of Object.keys(SWITCHES)) switches[name] = name in query;
    return reply.redirect("/switches");
  });
}
