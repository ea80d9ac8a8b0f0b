import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";
import type { User } from "@dawnwatch/shared/models/account";
import { isoCBOR } from "@simplewebauthn/server/helpers";
import type { IsolatedBackend } from "../../dev/isolated-backend";

type Cbor = Parameters<typeof isoCBOR.encode>[0];

/** The server's options, and what the browser and the device add to them. */
interface Prompt {
  challenge?: string;
  rp?: { id: string };
  rpId?: string;
  origin?: string;
  verified?: boolean;
  counter?: number;
  attestationFormat?: string;
}

const FLAGS = { present: 0x01, verified: 0x04, holdsCredential: 0x40 };
const sha256 = (data: string | Buffer = "") => createHash("sha256").update(data).digest();
const base64url = (bytes: Uint8Array) => Buffer.from(bytes).toString("base64url");

/** A WebAuthn authenticator in software, holding one P-256 passkey. */
export function createAuthenticator(id = base64url(randomBytes(16))) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const { x = "", y = "" } = publicKey.export({ format: "jwk" });
  const coseKey = new Map<number, Cbor>([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, Buffer.from(x, "base64url")],
    [-3, Buffer.from(y, "base64url")],
  ]);
  let signatures = 0;

  const clientData = (type: string, { challenge, origin = "https://app.example.test" }: Prompt) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const credential = (response: object) => ({ id, rawId: id, type: "public-key", response });

  return {
    id,
    create({ attestationFormat = "none", ...prompt }: Prompt) {
      const rawId = Buffer.from(id, "base64url");
      const authData = Buffer.concat([
        sha256(prompt.rp?.id),
        Buffer.of(FLAGS.present | FLAGS.verified | FLAGS.holdsCredential, 0, 0, 0, 0),
        Buffer.alloc(16),
        Buffer.of(0, rawId.length),
        rawId,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = new Map(
        Object.entries({ fmt: attestationFormat, attStmt: new Map(), authData }),
      );
      return credential({
        clientDataJSON: base64url(clientData("webauthn.create", prompt)),
        attestationObject: base64url(isoCBOR.encode(attestation)),
      });
    },
    get({ rpId, verified = true, counter = ++signatures, ...prompt }: Prompt) {
      const flags = FLAGS.present | (verified ? FLAGS.verified : 0);
      const authData = Buffer.concat([sha256(rpId), Buffer.of(flags, 0, 0, 0, counter)]);
      const client = clientData("webauthn.get", prompt);
      return credential({
        clientDataJSON: base64url(client),
        authenticatorData: base64url(authData),
        signature: base64url(sign("sha256", Buffer.concat([authData, sha256(client)]), privateKey)),
      });
    },
  };
}

export async function addPasskey(
  backend: IsolatedBackend,
  user: User,
  authenticator = createAuthenticator(),
) {
  const { challengeId, options } = await backend.call("beginPasskeyRegistration", {}, user);
  const answer = { challengeId, response: authenticator.create(options), name: "Phone" };
  return backend.call("finishPasskeyRegistration", answer, user);
}
