const tags = new Set();
beforeEach(() => tags.clear());

export const display = { staysAwake: () => tags.size > 0, forgetApp: () => tags.clear() };

export const activateKeepAwakeAsync = async (tag) => void tags.add(tag);

export const deactivateKeepAwake = async (tag) => void tags.delete(tag);
