import { yupResolver } from "@hookform/resolvers/yup";
import { useState, type ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { object } from "yup";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { formatLimits } from "@/domain/limits";
import type { Axle, Limits } from "@/domain/model";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { DiscardSheet } from "./DiscardSheet";
import { LimitFields } from "./LimitFields";
import {
  createLimitsSchema,
  formatLimitsValues,
  parseLimitsValues,
  type LimitsFormValues,
} from "./limitsValues";

interface AxleLimitsSheetProps {
  axle: Axle;
  defaultLimits: Limits;
  /** Null makes the axle inherit `defaultLimits`. */
  onSubmit: (limits: Limits | null) => void;
  onClose: () => void;
}

/** Open while mounted. */
export function AxleLimitsSheet({
  axle,
  defaultLimits,
  onSubmit,
  onClose,
}: AxleLimitsSheetProps): ReactNode {
  const displayUnits = useDisplayUnits();
  const form = useForm<LimitsFormValues>({
    resolver: yupResolver(object({ limits: createLimitsSchema(displayUnits) })),
    defaultValues: { limits: formatLimitsValues(axle.limits ?? defaultLimits, displayUnits) },
  });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submitForm = form.handleSubmit(({ limits }) =>
    onSubmit(parseLimitsValues(limits, displayUnits)),
  );

  return (
    <>
      <Sheet
        isOpen={!isConfirmingDiscard}
        title={`Axle ${axle.index} limits`}
        onClose={form.formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <Text variant="detail" color="textSecondary">
          Vehicle default: {formatLimits(defaultLimits, displayUnits)}
        </Text>
        <FormProvider {...form}>
          <LimitFields labelPrefix={`Axle ${axle.index}`} />
        </FormProvider>
        <Button label="Use these limits" onPress={() => void submitForm()} />
        <Button label="Use default limits" variant="text" onPress={() => onSubmit(null)} />
      </Sheet>
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
