import { execFile } from "node:child_process";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { omit } from "es-toolkit";
import { build } from "esbuild";
import manifest from "../package.json" with { type: "json" };

/** Workspace code cannot be installed, and the other two load far faster cut down to what we use. */
const dependencies = omit(manifest.dependencies, ["@dawnwatch/shared", "es-toolkit", "zod"]);

/**
 * Makes a folder that Firebase can load from an entry whose default export is a record of
 * functions. Each `import()` stays a file of its own.
 */
export async function bundleFunctions(entry: string, folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await build({
    entryPoints: { functions: entry },
    outdir: folder,
    chunkNames: "chunks/[name]-[hash]",
    bundle: true,
    splitting: true,
    sourcemap: true,
    sourcesContent: false,
    format: "esm",
    platform: "node",
    target: "node20",
    external: Object.keys(dependencies),
  });
  const { name, version, type } = manifest;
  const engines = { node: "22" };
  await writeFile(
    join(folder, "package.json"),
    JSON.stringify(
      { name, version, type, private: true, main: "index.js", engines, dependencies },
      null,
      2,
    ),
  );
  // Firebase names a function after its export, and would prefix a default export's with "default-".
  await writeFile(
    join(folder, "index.js"),
    `import functions from "./functions.js";\nexport const { ${await namesIn(folder)} } = functions;\n`,
  );
}

async function namesIn(folder: string): Promise<string> {
  const script = `import all from "./functions.js"; process.stdout.write(Object.keys(all).join(", "))`;
  const args = ["--input-type=module", "--eval", script];
  return (await promisify(execFile)(process.execPath, args, { cwd: folder })).stdout;
}
