import { parseArgs } from "node:util";
import { z } from "zod";

import { emailSchema, newFleetSchema, newUserSchema } from "./accountInput";

export const USAGE = `Usage: npm run accounts -- COMMAND --project PROJECT_ID OPTIONS

  create-fleet    --name NAME [--fleet FLEET_ID]
  create-user     --email EMAIL --name NAME --role admin|driver --fleet FLEET_ID
  change-role     --email EMAIL --role admin|driver
  disable         --email EMAIL
  enable          --email EMAIL
  reset-password  --email EMAIL

create-user and reset-password print a link with which the user chooses a password.`;

const OPTIONS = {
  project: { type: "string" },
  fleet: { type: "string" },
  name: { type: "string" },
  email: { type: "string" },
  role: { type: "string" },
  help: { type: "boolean", short: "h" },
} as const;

const { role, fleetId, displayName } = newUserSchema.shape;
// The project is always explicit, so that a command never runs on a shell's default project.
const projectOptions = z.strictObject({ project: z.string().min(1) });
const userOptions = projectOptions.extend({ email: emailSchema });

const commandSchema = z.discriminatedUnion("action", [
  projectOptions.extend({
    action: z.literal("create-fleet"),
    name: newFleetSchema.shape.name,
    fleet: fleetId.optional(),
  }),
  userOptions.extend({ action: z.literal("create-user"), name: displayName, role, fleet: fleetId }),
  userOptions.extend({ action: z.literal("change-role"), role }),
  userOptions.extend({ action: z.literal(["disable", "enable", "reset-password"]) }),
]);
export type Command = z.infer<typeof commandSchema>;

/** Parses the command-line `args`. Returns null if they ask for the usage text. */
export function parseCommand(args: string[]): Command | null {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help || args.length === 0) return null;
  const [action = "", extraArgument] = positionals;
  if (extraArgument !== undefined) {
    throw new Error(`Unexpected argument "${extraArgument}". Quote a value that has spaces.`);
  }
  const result = commandSchema.safeParse({ ...values, action });
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => formatIssue(issue, action)).join("\n"));
}

function formatIssue(issue: z.core.$ZodIssue, action: string): string {
  const option = `--${issue.path.join(".")}`;
  switch (issue.code) {
    case "invalid_union":
      return `Unknown command "${action}". --help lists the commands.`;
    case "unrecognized_keys":
      return `${action} does not take --${issue.keys.join(", --")}.`;
    case "invalid_type":
      return `${action} requires ${option}.`;
    default:
      return `${option}: ${issue.message}`;
  }
}
