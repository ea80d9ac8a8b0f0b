import { endpoints } from "@dawnwatch/functions/subjects";
import { contract } from "@dawnwatch/shared/contract";
import { expect, onTestFinished } from "vitest";
import { createIsolatedBackend } from "../../dev/isolated-backend";

export const NOW = "2027-01-07T12:00:00.000Z";

/** An isolated backend that lasts for one test. */
export function startBackend(options = {}) {
  const backend = createIsolatedBackend({ now: NOW, ...options });
  onTestFinished(backend.close);

  return {
    ...backend,

    /** Also checks that the reply holds the contract's fields and no others. */
    async call(name, ...rest) {
      const reply = JSON.parse(JSON.stringify(await backend.call(name, ...rest)));
      expect(reply).toEqual(contract[name].output.parse(reply));
      return reply;
    },

    /** Requests a path of an HTTP function, as `user` if given. */
    async request(name, path, { user, json, headers, ...init } = {}) {
      const createApp = await endpoints.find((endpoint) => endpoint.name === name).load();
      const request = new Request(`https://functions.example.test${path}`, {
        body: JSON.stringify(json),
        ...init,
        headers: {
          ...(json !== undefined && { "content-type": "application/json" }),
          ...(user && { authorization: `Bearer ${emulatorIdToken(backend.projectId, user.id)}` }),
          ...headers,
        },
      });
      return createApp(backend.ctx).fetch(request);
    },
  };
}

/** The Auth emulator's tokens are unsigned, and it issues them for its default project only. */
function emulatorIdToken(projectId, uid) {
  const encode = (part) => Buffer.from(JSON.stringify(part)).toString("base64url");
  const issued = Math.ceil(Date.now() / 1000);
  const claims = {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: uid,
    iat: issued,
    auth_time: issued,
    exp: issued + 3600,
  };
  return `${encode({ alg: "none", typ: "JWT" })}.${encode(claims)}.`;
}
