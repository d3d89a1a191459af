import { yupResolver } from "@hookform/resolvers/yup";
import { useCallback, useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { object, string } from "yup";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { UnderlineTabs } from "@/components/UnderlineTabs";
import { getErrorMessage } from "@/constants/errorMessages";
import type { Position } from "@/domain/model";
import { INVALID_SENSOR_ID_MESSAGE, parseSensorId } from "@/domain/sensorIds";
import type { AutoLearnSession } from "@/services/autoLearn/AutoLearnSession";
import { AutoLearnTab } from "./AutoLearnTab";
import { ManualTab } from "./ManualTab";
import { QrTab } from "./QrTab";
import { SensorIdField, type SensorValues } from "./SensorIdField";

const TABS = [
  { value: "autoLearn", label: "Auto-learn" },
  { value: "manual", label: "Manual" },
  { value: "qr", label: "QR scan" },
] as const;
type Tab = (typeof TABS)[number]["value"];

const sensorSchema = object({
  sensorId: string().transform(parseSensorId).required(INVALID_SENSOR_ID_MESSAGE),
});

interface SensorFormProps {
  header: ReactNode;
  position: Position;
  autoLearn: AutoLearnSession;
  /** The form clears its field if this resolves, and shows the reason if it rejects. */
  onSubmit: (sensorId: string) => Promise<void>;
}

/** One sensor ID field, which each of the three tabs fills in its own way. */
export function SensorForm({ header, position, autoLearn, onSubmit }: SensorFormProps): ReactNode {
  const [tab, setTab] = useState<Tab>("autoLearn");
  const [failure, setFailure] = useState<{ sensorId: string; message: string } | null>(null);
  const { control, formState, getValues, handleSubmit, reset, setValue, clearErrors } =
    useForm<SensorValues>({ resolver: yupResolver(sensorSchema), defaultValues: { sensorId: "" } });
  const sensorIdText = useWatch({ control, name: "sensorId" });
  const selectedId = parseSensorId(sensorIdText);

  const selectSensor = useCallback(
    (sensorId: string | null) => {
      setValue("sensorId", sensorId ?? "");
      clearErrors();
    },
    [clearErrors, setValue],
  );

  function changeTab(nextTab: Tab): void {
    clearErrors();
    setTab(nextTab);
  }

  async function saveValues({ sensorId }: SensorValues): Promise<void> {
    setFailure(null);
    try {
      await onSubmit(sensorId);
      // The next sensor may have been scanned while the request was pending.
      if (parseSensorId(getValues("sensorId")) === sensorId) reset();
    } catch (error) {
      setFailure({ sensorId, message: getErrorMessage(error) });
    }
  }

  function submitForm(): void {
    if (!formState.isSubmitting) void handleSubmit(saveValues)();
  }

  const selection = { position, selectedId, onSelect: selectSensor };
  const footer = (
    <>
      {failure?.sensorId === selectedId && (
        <Notice variant="error" title="Not assigned" message={failure.message} />
      )}
      <Button
        label={selectedId ? `Confirm ${selectedId}` : "Confirm"}
        isBusy={formState.isSubmitting}
        // Invalid text can be submitted only where its field is visible to show the error.
        isDisabled={tab === "autoLearn" ? !selectedId : sensorIdText === ""}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      header={
        <>
          {header}
          <UnderlineTabs options={TABS} value={tab} onChange={changeTab} />
        </>
      }
      footer={footer}
      isScrollable={tab !== "autoLearn"}
      isPadded={tab !== "autoLearn"}
    >
      {tab === "autoLearn" && <AutoLearnTab session={autoLearn} {...selection} />}
      {tab === "manual" && (
        <ManualTab position={position}>
          <SensorIdField control={control} autoFocus onSubmit={submitForm} />
        </ManualTab>
      )}
      {tab === "qr" && (
        <QrTab {...selection}>
          <SensorIdField control={control} onSubmit={submitForm} />
        </QrTab>
      )}
    </Screen>
  );
}
