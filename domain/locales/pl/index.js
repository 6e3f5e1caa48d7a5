import accountMail from "./accountMail.json" with { type: "json" };
import auth from "./auth.json" with { type: "json" };
import browser from "./browser.json" with { type: "json" };
import common from "./common.json" with { type: "json" };
import demo from "./demo.json" with { type: "json" };
import errors from "./errors.json" with { type: "json" };
import print from "./print.json" with { type: "json" };
import inbox from "./inbox.json" with { type: "json" };
import mail from "./mail.json" with { type: "json" };
import officeProjects from "./officeProjects.json" with { type: "json" };
import photos from "./photos.json" with { type: "json" };
import projects from "./projects.json" with { type: "json" };
import reportMail from "./reportMail.json" with { type: "json" };
import reports from "./reports.json" with { type: "json" };
import settings from "./settings.json" with { type: "json" };
import signature from "./signature.json" with { type: "json" };
import statistics from "./statistics.json" with { type: "json" };
import transfer from "./transfer.json" with { type: "json" };
import users from "./users.json" with { type: "json" };
import voice from "./voice.json" with { type: "json" };

export default {
  accountMail,
  auth,
  browser,
  common,
  demo,
  errors,
  print,
  inbox,
  mail,
  officeProjects,
  photos,
  projects,
  reportMail,
  reports,
  settings,
  signature,
  statistics,
  transfer,
  users,
  voice,
};
