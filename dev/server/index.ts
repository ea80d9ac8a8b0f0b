import { createFunctions } from "@dawnwatch/functions/create-functions";
import { disableKeepAlive } from "./disable-keep-alive";
import { devServices, type DevSettings } from "./services";

disableKeepAlive();

/** The server's dev entry, which the functions emulator loads. */
export default createFunctions(() => {
  const { DEV_SETTINGS, DEV_RELAY_URL } = process.env;
  if (!DEV_SETTINGS || !DEV_RELAY_URL) throw new Error("Start the dev server with `npm run dev`");
  return devServices(JSON.parse(DEV_SETTINGS) as DevSettings, async (outgoing) => {
    const reply = await fetch(DEV_RELAY_URL, { method: "POST", body: JSON.stringify(outgoing) });
    if (!reply.ok) throw new Error(`The dev process answered ${reply.status}`);
  });
});
