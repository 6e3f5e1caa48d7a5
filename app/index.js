import "intl-pluralrules";
import { createRuntime } from "@oranota/client";
import { registerRootComponent } from "expo";
import App from "./src/App";
import deviceServices from "./src/libs";

const runtime = createRuntime(deviceServices);

registerRootComponent(() => <App runtime={runtime} />);
