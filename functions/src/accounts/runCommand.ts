import type { App } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { randomBytes } from "node:crypto";

import { changeRole, createFleet, createUser, findUserId, setUserDisabled } from "./accounts";
import type { Command } from "./parseCommand";

/** Runs `command` and returns the text to print. */
export async function runCommand(app: App, command: Command): Promise<string> {
  switch (command.action) {
    case "create-fleet": {
      const fleetId = await createFleet(app, { id: command.fleet, name: command.name });
      return `Created fleet "${command.name}" with ID ${fleetId}`;
    }
    case "create-user": {
      const { email, role, name: displayName, fleet: fleetId } = command;
      // Nobody learns this password. The user replaces it through the reset link.
      const password = randomBytes(32).toString("base64");
      await createUser(app, { email, password, displayName, role, fleetId });
      return `Created ${role} ${email}.\n${await createPasswordMessage(app, email)}`;
    }
    case "change-role":
      await changeRole(app, await findUserId(app, command.email), command.role);
      return `${command.email} now has role ${command.role}.`;
    case "disable":
      await setUserDisabled(app, await findUserId(app, command.email), true);
      return `Disabled ${command.email} and released any coupled units.`;
    case "enable":
      await setUserDisabled(app, await findUserId(app, command.email), false);
      return `Enabled ${command.email}.`;
    case "reset-password":
      // With email enumeration protection, Auth does not report an unknown email as such.
      await findUserId(app, command.email);
      return createPasswordMessage(app, command.email);
  }
}

async function createPasswordMessage(app: App, email: string): Promise<string> {
  try {
    const link = await getAuth(app).generatePasswordResetLink(email);
    return `Send ${email} this single-use link to choose a password:\n${link}`;
  } catch (error) {
    const message = `Account ${email} exists, but its link failed. Run reset-password to retry.`;
    throw new Error(`${message} ${String(error)}`, { cause: error });
  }
}
