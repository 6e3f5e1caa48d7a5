// NetInfo misses these two events in a browser that has navigator.connection.
const EVENTS = ["online", "offline"];

export default {
  subscribe(listener) {
    const tell = () => listener(navigator.onLine);
    EVENTS.forEach((event) => window.addEventListener(event, tell));
    tell();
    return () => EVENTS.forEach((event) => window.removeEventListener(event, tell));
  },
};
