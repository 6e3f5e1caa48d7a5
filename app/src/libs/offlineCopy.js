// A phone has the app installed, and its store brings the updates.
export default null;
