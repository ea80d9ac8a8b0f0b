export { browserLocalPersistence as sessionPersistence } from "firebase/auth";
