import "intl-pluralrules";
import { createRuntime } from "@oranota/client";
import { registerRootComponent } from "expo";
import App from "./App";

/** Starts Oranota on a device's services. An entry point calls it once, at module scope. */
export default function launch(services) {
  const runtime = createRuntime(services);
  registerRootComponent(() => <App runtime={runtime} />);
}
