// A page cannot open the browser's settings, so the screens say where they are.
export default { open: null };
