import crypto from "./crypto";
import databases from "./databases";
import files from "./files";
import lifecycle from "./lifecycle";
import locale from "./locale";
import location from "./location";
import network from "./network";
import otherApps from "./otherApps";
import preferences from "./preferences";
import secrets from "./secrets";
import server from "./server";
import sharing from "./sharing";
import systemSettings from "./systemSettings";

export default {
  crypto,
  databases,
  files,
  lifecycle,
  locale,
  location,
  network,
  otherApps,
  preferences,
  secrets,
  server,
  sharing,
  systemSettings,
};
