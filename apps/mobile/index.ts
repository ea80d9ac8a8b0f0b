import { productionServices } from "@/lib/production-services";
import { startApp } from "@/root";

startApp(productionServices());
