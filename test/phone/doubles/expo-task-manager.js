export const definedTasks = new Map();

beforeEach(() => definedTasks.clear());

export const defineTask = (name, work) => void definedTasks.set(name, work);
