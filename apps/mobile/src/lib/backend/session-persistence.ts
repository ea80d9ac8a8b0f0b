import { getReactNativePersistence, type Persistence } from "firebase/auth";
import { secureStorage } from "./secure-storage";

export const sessionPersistence: Persistence = getReactNativePersistence(secureStorage);
