import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";
import type { Backend } from "@/lib/backend/backend";
import { firebaseBackend } from "@/lib/backend/firebase-backend";
import { originOf, PORTS, PROJECT_ID } from "../addresses";
import { DEV_HOST } from "./dev-host";

export function emulatorBackend(): Backend {
  return firebaseBackend(
    { projectId: PROJECT_ID, apiKey: "emulator" },
    ({ auth, functions, db }) => {
      connectAuthEmulator(auth, originOf("auth", DEV_HOST), { disableWarnings: true });
      connectFunctionsEmulator(functions, DEV_HOST, PORTS.functions);
      connectFirestoreEmulator(db, DEV_HOST, PORTS.firestore);
    },
  );
}
