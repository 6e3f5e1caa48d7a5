import { STACK, TABS } from "./routes";

const pathsOf = (routes) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, `app/${path}`]));

const links = {
  prefixes: ["oranota://"],
  config: {
    initialRouteName: "Home",
    screens: { Home: { screens: pathsOf(TABS) }, ...pathsOf(STACK) },
  },
};

export default links;
