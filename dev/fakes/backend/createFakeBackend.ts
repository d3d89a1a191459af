import { TEST_LOGINS } from "@/dev/seed/logins";
import type { Authenticator, Backend } from "@/services/ports/backend";
import { BackendError } from "@/services/ports/backendError";
import { createFakeAdminRepository } from "./fakeAdminRepository";
import type { FakeConnection } from "./FakeConnection";
import { createFakeDriverRepository } from "./fakeDriverRepository";
import { createFakeFleetRepository } from "./fakeFleetRepository";

function createFakeAuthenticator(connection: FakeConnection): Authenticator {
  function setSignedInUser(userId: string | null): void {
    connection.signedInUserId = userId;
    connection.schedulePoll();
  }

  return {
    signIn: (email, password) =>
      connection.sendRequest(() => {
        const login = Object.values(TEST_LOGINS).find(({ user }) => user.email === email);
        if (login?.password !== password) {
          throw new BackendError("invalidCredential", `No account matches ${email}`);
        }
        setSignedInUser(login.user.id);
        return login.user.id;
      }),
    signOut: () => {
      setSignedInUser(null);
      return Promise.resolve();
    },
    watchUserId: (onValue) => connection.watchQuery(() => connection.signedInUserId, { onValue }),
  };
}

export function createFakeBackend(connection: FakeConnection): Backend {
  const { users } = connection.server;
  return {
    auth: createFakeAuthenticator(connection),
    users: {
      getUser: (userId) => connection.sendRequest(() => users.get(userId) ?? null),
      watchUser: (userId, observer) =>
        connection.watchQuery(() => users.get(userId) ?? null, observer),
    },
    createFleetRepository: (user) => createFakeFleetRepository(connection, user),
    createDriverRepository: (driver) => createFakeDriverRepository(connection, driver),
    createAdminRepository: (admin) => createFakeAdminRepository(connection, admin),
    resetConnection: () => Promise.resolve(),
  };
}
