import launch from "./src/launch";
import deviceServices from "./src/libs";

launch(deviceServices);
