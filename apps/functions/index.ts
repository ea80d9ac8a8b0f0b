import { createFunctions } from "./src/create-functions";
import { readEnvironment } from "./src/production/environment";
import { declareParameters } from "./src/production/parameters";
import { productionServices } from "./src/production/services";

// The build and the Firebase CLI load this file without settings. A serving instance has them and
// checks them as it starts, so that a bad one fails the deploy and the last version stays up.
if (process.env.K_SERVICE) readEnvironment(process.env);

export default createFunctions(
  () => productionServices(readEnvironment(process.env)),
  declareParameters(),
);
