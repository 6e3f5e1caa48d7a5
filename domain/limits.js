const KIB = 1024;
const SECOND = 1000;
const MINUTE = 60 * SECOND;
export const DAY_MS = 24 * 60 * MINUTE;

export const LIMITS = {
  entryMinutes: 16 * 60,
  breakMinutes: 24 * 60,
  entries: 100,
  materials: 200,
  description: 4000,
  activity: 500,
  materialDescription: 500,
  unit: 30,
  name: 120,
  projectNumber: 60,
  address: 500,
  phone: 50,
  email: 254,
  passwordMin: 10,
  passwordMax: 200,
  history: 20_000,
  photos: 20,
  photoBytes: 2_000_000,
  photoEdge: 2000,
  signatureBytes: 2_000_000,
  voiceNotes: 5,
  voiceSeconds: 300,
  // Recorders overshoot their stop time a little.
  voiceSecondsAccepted: 305,
  voiceBytes: 6_000_000,
  waveformBars: 64,
  documentBytes: 25_000_000,
  recipients: 10,
  mailMessage: 2000,
  mailsPerDay: 200,
  timesheetRows: 20_000,
  // A browser's SQLite has room for six files, and the open database needs one for its journal.
  workspacesPerDevice: 5,
};

export const TRANSFER = {
  callTimeoutMs: 15 * SECOND,
  retryWaitsMs: [30 * SECOND, 2 * MINUTE, 10 * MINUTE],
  draftIntervalMs: 30 * SECOND,
  pullIntervalMs: 30 * SECOND,
  minSliceBytes: 16 * KIB,
  maxSliceBytes: 768 * KIB,
  keepMediaMs: 30 * DAY_MS,
  // Carries a deleted report's stamp, and tells the server's 204 from a portal's.
  stampHeader: "oranota-stamp",
};
