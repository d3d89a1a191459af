import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from "react";
import { FormProvider, useForm, useWatch, type FieldErrors } from "react-hook-form";
import { StyleSheet, View, type ScrollView } from "react-native";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { SPACING } from "@/constants/spacing";
import type { Unit, VehicleSettings } from "@/domain/model";
import { listReleasedSensors } from "@/domain/vehicleSettings";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { getErrorCode, type BackendErrorCode } from "@/services/ports/backendError";
import { AxleFields } from "./AxleFields";
import { IdentityFields } from "./IdentityFields";
import { LimitFields } from "./LimitFields";
import { ReleaseNotice } from "./ReleaseNotice";
import { ReleaseSensorsSheet } from "./ReleaseSensorsSheet";
import { SaveFooter } from "./SaveFooter";
import { TypeField } from "./TypeField";
import {
  createVehicleSchema,
  formatVehicleValues,
  parseVehicleValues,
  type VehicleValues,
} from "./vehicleValues";
import type { VinFieldProps } from "./VinField";

interface VehicleFormProps extends PropsWithChildren, VinFieldProps {
  header: ReactNode;
  initialSettings: VehicleSettings;
  /** Undefined for a new vehicle. */
  loadedUnit: Unit | undefined;
  isCoupled: boolean;
  /** The form shows the reason if this rejects. */
  onSubmit: (settings: VehicleSettings) => Promise<void>;
  onDirtyChange: (isDirty: boolean) => void;
}

export function VehicleForm({
  header,
  initialSettings,
  loadedUnit,
  isCoupled,
  onSubmit,
  onDecodeVin,
  onDirtyChange,
  children,
}: VehicleFormProps): ReactNode {
  const displayUnits = useDisplayUnits();
  const form = useForm<VehicleValues>({
    resolver: yupResolver(createVehicleSchema(displayUnits)),
    defaultValues: formatVehicleValues(initialSettings, displayUnits),
  });
  const { isDirty, isSubmitting } = form.formState;
  const axles = useWatch({ control: form.control, name: "axles" });
  const releasedSensors = loadedUnit ? listReleasedSensors(loadedUnit, axles) : [];
  const [isReleaseSheetOpen, setIsReleaseSheetOpen] = useState(false);
  const [saveErrorCode, setSaveErrorCode] = useState<BackendErrorCode | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const [limitsOffset, setLimitsOffset] = useState(0);

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  // Focusing the invalid field does not scroll if that field already has the focus.
  function scrollToError({ limits, ...identityErrors }: FieldErrors<VehicleValues>): void {
    const hasOnlyLimitErrors = limits && Object.keys(identityErrors).length === 0;
    scrollRef.current?.scrollTo({ y: hasOnlyLimitErrors ? limitsOffset : 0, animated: false });
  }

  async function saveValues(values: VehicleValues): Promise<void> {
    try {
      await onSubmit(parseVehicleValues(values, displayUnits));
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode !== "duplicateUnitNumber") return setSaveErrorCode(errorCode);
      const fieldError = { type: errorCode, message: ERROR_MESSAGES[errorCode] };
      form.setError("unitNumber", fieldError, { shouldFocus: true });
      scrollToError({ unitNumber: fieldError });
    }
  }

  function requestRelease(): void {
    if (isCoupled) setSaveErrorCode("vehicleCoupled");
    else setIsReleaseSheetOpen(true);
  }

  function submitForm(onValid: (values: VehicleValues) => unknown): void {
    setSaveErrorCode(null);
    setIsReleaseSheetOpen(false);
    void form.handleSubmit(onValid, scrollToError)();
  }

  const footer = (
    <SaveFooter
      isNewVehicle={!loadedUnit}
      isBusy={isSubmitting}
      errorCode={saveErrorCode}
      onDismissError={() => setSaveErrorCode(null)}
      onSave={() => submitForm(releasedSensors.length > 0 ? requestRelease : saveValues)}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={footer} scrollRef={scrollRef} contentStyle={styles.content}>
        {isCoupled && (
          <Notice
            icon="link-variant"
            title="A driver has this vehicle coupled"
            message="You can change its limits and details, but not its type or an axle that has sensors."
          />
        )}
        <TypeField storedType={loadedUnit?.vehicle.type} isCoupled={isCoupled} />
        <IdentityFields onDecodeVin={onDecodeVin} />
        <AxleFields />
        <ReleaseNotice sensorCount={releasedSensors.length} isCoupled={isCoupled} />
        <View onLayout={(event) => setLimitsOffset(event.nativeEvent.layout.y)}>
          <SectionLabel label="Default limits" />
        </View>
        <LimitFields labelPrefix="Default" />
        {children}
      </Screen>
      <ReleaseSensorsSheet
        isOpen={isReleaseSheetOpen}
        sensors={releasedSensors}
        onConfirm={() => submitForm(saveValues)}
        onClose={() => setIsReleaseSheetOpen(false)}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
