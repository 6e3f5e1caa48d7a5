// A key starts with the subject that the store announces when the query's answer may have changed.
const queryKeys = {
  reportList: (filter) => ["reports", "list", filter],
  report: (id) => ["reports", "one", id],
  outbox: (reportId) => ["reports", "outbox", reportId],
  rival: (id) => ["reports", "rival", id],
  projectList: ["projects", "list"],
  project: (id) => ["projects", "one", id],
  position: ["position"],
  invitation: (link) => ["invitation", link],
  notices: ["notices"],
  attachment: ({ reportId, id }) => ["media", reportId, id],
  office: (...parts) => ["office", ...parts],
};

export default queryKeys;
