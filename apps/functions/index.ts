import { createFunctions } from "./src/create-functions";
import { readEnvironment } from "./src/production/environment";
import { declareParameters } from "./src/production/parameters";
import { productionServices } from "./src/production/services";

export default createFunctions(
  () => productionServices(readEnvironment(process.env)),
  declareParameters(),
);
