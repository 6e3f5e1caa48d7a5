// The page around the app, which is public/index.html.
export default {
  setSplash: (isShown) => document.getElementById("splash")?.toggleAttribute("hidden", !isShown),
  setLanguage: (language) => document.documentElement.setAttribute("lang", language),
};
