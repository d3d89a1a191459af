import type { ReactNode } from "react";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { TEST_LOGINS, type TestLogin } from "@/dev/seed/logins";
import type { SessionService } from "@/services/session/SessionService";

interface LoginControlsProps {
  session: SessionService;
  onSignIn?: () => void;
}

export function LoginControls({ session, onSignIn }: LoginControlsProps): ReactNode {
  function signIn({ user, password }: TestLogin): void {
    void session.signIn(user.email, password);
    onSignIn?.();
  }

  return (
    <ListGroup>
      {Object.values(TEST_LOGINS).map((login) => (
        <ListRow
          key={login.user.id}
          icon={login.user.role === "admin" ? "shield-account-outline" : "steering"}
          title={login.label}
          subtitle={`${login.user.email} · ${login.password}`}
          hasChevron
          onPress={() => signIn(login)}
        />
      ))}
    </ListGroup>
  );
}
