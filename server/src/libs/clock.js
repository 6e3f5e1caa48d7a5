export const systemClock = { now: () => new Date() };

export const later = (now, milliseconds) => new Date(now.getTime() + milliseconds);
