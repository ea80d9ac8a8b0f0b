import { startApp } from "@/root";
import { devServices, forgetEarlierRuns } from "./dev-services";

const services = devServices();
void forgetEarlierRuns(services.storageName);
startApp(services);
