import type { User } from "@/domain/model";

export interface TestLogin {
  label: string;
  user: User;
  password: string;
}

export const SEED_FLEET = { id: "ridgeline", name: "Ridgeline Freight" };
export const EMPTY_FLEET = { id: "bluewater", name: "Bluewater Carriers" };

export const TEST_LOGINS = {
  admin: createLogin("Admin", { id: "admin", displayName: "Dana Whitfield", role: "admin" }),
  driver: createLogin("Driver", { id: "driver", displayName: "Luis Ortega" }),
  secondDriver: createLogin("Second driver", { id: "driver2", displayName: "Renee Calloway" }),
  disabled: createLogin("Disabled driver", {
    id: "disabled",
    displayName: "Walt Brennan",
    disabled: true,
  }),
  emptyFleetAdmin: createLogin("Admin of an empty fleet", {
    id: "admin2",
    displayName: "Imani Foster",
    role: "admin",
    fleetId: EMPTY_FLEET.id,
  }),
};

function createLogin(
  label: string,
  fields: Pick<User, "id" | "displayName"> & Partial<User>,
): TestLogin {
  const email = `${fields.id}@example.com`;
  const user: User = { email, role: "driver", fleetId: SEED_FLEET.id, disabled: false, ...fields };
  return { label, user, password: "haulgauge-dev" };
}
