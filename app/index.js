import launch from "./src/launch";
import deviceServices from "./src/libs";
import offlineCopy from "./src/libs/offlineCopy";

launch({ ...deviceServices, offlineCopy });
