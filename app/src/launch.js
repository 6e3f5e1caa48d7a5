import "intl-pluralrules";
import { createRuntime, sendInBackground } from "@oranota/client";
import { registerRootComponent } from "expo";
import App from "./App";

/** Starts Oranota on a device's services. An entry point calls it once, at module scope. */
export default function launch(services) {
  const runtime = createRuntime(services);
  if (services.background) sendInBackground(runtime);
  registerRootComponent(() => <App runtime={runtime} />);
}
