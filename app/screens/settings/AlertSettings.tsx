import type { ReactNode } from "react";
import { PermissionsLinkRow } from "@/app/screens/permissions/PermissionsLinkRow";
import { Switch } from "@/components/Form/Switch";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Icon } from "@/components/Icon";
import { usePrefs } from "@/hooks/usePrefs";
import { useServices } from "@/hooks/useServices";
import { VolumeRow } from "./VolumeRow";

export function AlertSettings(): ReactNode {
  const { alertPlayer, prefs } = useServices();
  const { voiceOn } = usePrefs();
  return (
    <ListSection label="Alerts">
      <ListRow
        title="Voice"
        subtitle={voiceOn ? "Says which tire and why" : "Alerts play a tone only"}
        control={
          <Switch
            accessibilityLabel="Voice"
            value={voiceOn}
            onChange={(value) => prefs.updatePrefs({ voiceOn: value })}
          />
        }
      />
      <VolumeRow />
      <ListRow
        title="Play a test alert"
        trailing={<Icon name="play-circle-outline" size={26} color="brand" />}
        onPress={() => alertPlayer.playTestAlert()}
      />
      <PermissionsLinkRow />
    </ListSection>
  );
}
