import type { ZodType } from "zod";

/** Validates the environment variables that `schema` names, and throws an error that names the invalid ones. */
export function readSettings<Settings>(schema: ZodType<Settings>): Settings {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  const variableNames = result.error.issues.map(issue => issue.path.join(".")).join(", ");
  throw new Error(`Missing or invalid environment variables: ${variableNames}`);
}
