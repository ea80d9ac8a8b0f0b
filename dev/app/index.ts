import { startApp } from "@/root";
import { createDevServices, clearStaleStorage } from "./dev-services";

const services = createDevServices();
void clearStaleStorage(services.storageName);
startApp(services);
