import { readdir, readFile } from "node:fs/promises";
import { dirname, join, relative } from "node:path";

/** Each production bundle's folder, and the entry that its source maps must name. */
const BUNDLES = {
  "apps/functions/dist": "apps/functions/index.ts",
  "apps/mobile/dist/_expo/static/js/ios": "apps/mobile/index.ts",
  "apps/mobile/dist/_expo/static/js/android": "apps/mobile/index.ts",
};

/** As paths from the repository's root. */
async function modulesIn(folder: string): Promise<string[]> {
  const maps = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith(".map"));
  const lists = maps.map(async (name) => {
    const file = join(folder, name);
    const { sources } = JSON.parse(await readFile(file, "utf8")) as { sources: string[] };
    // Metro's paths start at the root, and esbuild's at the map.
    return sources.map((path) =>
      relative(".", join(path.startsWith("/") ? "." : dirname(file), path)),
    );
  });
  return (await Promise.all(lists)).flat();
}

for (const [folder, entry] of Object.entries(BUNDLES)) {
  const modules = await modulesIn(folder);
  const strays = modules.filter((path) => /^(dev|test|bench)\//.test(path));
  if (!modules.includes(entry)) throw new Error(`${folder} was not built from ${entry}`);
  if (strays.length > 0) throw new Error(`${folder} holds ${strays.join(", ")}`);
  console.log(`${folder}: ${modules.length} modules, none from dev/, test/ or bench/`);
}
