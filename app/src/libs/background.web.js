// A browser sends only while its tab is open.
export default null;
