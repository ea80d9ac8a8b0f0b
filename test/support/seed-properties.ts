import fc from "fast-check";

// The same cases on every run, so that a failure is never a fluke.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270107) });
