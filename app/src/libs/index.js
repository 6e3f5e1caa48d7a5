import camera from "./camera";
import background from "./background";
import crypto from "./crypto";
import databases from "./databases";
import documentPicker from "./documentPicker";
import files from "./files";
import keepAwake from "./keepAwake";
import lifecycle from "./lifecycle";
import locale from "./locale";
import location from "./location";
import microphone from "./microphone";
import network from "./network";
import otherApps from "./otherApps";
import preferences from "./preferences";
import secrets from "./secrets";
import server from "./server";
import sharing from "./sharing";
import speaker from "./speaker";
import shell from "./shell";
import systemSettings from "./systemSettings";
import tab from "./tab";

export default {
  camera,
  background,
  crypto,
  databases,
  documentPicker,
  files,
  keepAwake,
  lifecycle,
  locale,
  location,
  microphone,
  network,
  otherApps,
  preferences,
  secrets,
  server,
  sharing,
  speaker,
  shell,
  systemSettings,
  tab,
};
