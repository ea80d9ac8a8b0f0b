import { createProductionServices } from "@/lib/production-services";
import { startApp } from "@/root";

startApp(createProductionServices());
