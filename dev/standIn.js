import { parseArgs } from "node:util";
import { createStandIn } from "@oranota/test/standIn/standIn.js";
import { choosePort, serveWithExpo } from "./lib/expo.js";
import { run } from "./lib/run.js";
import switchboard, { SWITCHES } from "./lib/switchboard.js";
import { FIRM_NAME, FITTERS, PASSWORD } from "./logins.js";
import { PROJECTS } from "./sampleFirm/projects.js";

await run(async (atEnd) => {
  const [fitter] = FITTERS;
  const { app, switches } = createStandIn({
    user: { ...fitter, orgName: FIRM_NAME },
    password: PASSWORD,
    projects: PROJECTS.map(({ fields, contacts }) => ({ ...fields, contacts })),
  });
  const flags = Object.keys(SWITCHES).map((name) => [name, { type: "boolean" }]);
  Object.assign(switches, parseArgs({ options: Object.fromEntries(flags) }).values);
  app.register(switchboard, { switches });

  const port = await choosePort();
  const notes = [
    ["Switches", `http://localhost:${port}/switches  (slow, offline, refusing)`],
    ["Fitter", fitter.email],
    ["Password", PASSWORD],
  ];
  await serveWithExpo({ api: app, port, notes }, atEnd);
});
