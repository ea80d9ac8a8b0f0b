import { signIn } from "../../../dev/stack/client";

/** Signs the operator in once: parallel workers would read each other's passcodes. */
export default async function setUpOperatorToken() {
  process.env.OPERATOR_ID_TOKEN = await signIn("operator@example.test");
}
