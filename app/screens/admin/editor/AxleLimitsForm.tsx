import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { object } from "yup";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { formatLimits } from "@/domain/limits";
import type { Axle, Limits } from "@/domain/model";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { LimitFields } from "./LimitFields";
import {
  createLimitsSchema,
  formatLimitsValues,
  parseLimitsValues,
  type LimitsFormValues,
} from "./limitsValues";

interface AxleLimitsFormProps {
  axle: Axle;
  defaultLimits: Limits;
  /** Null makes the axle inherit `defaultLimits`. */
  onSubmit: (limits: Limits | null) => void;
}

export function AxleLimitsForm({ axle, defaultLimits, onSubmit }: AxleLimitsFormProps): ReactNode {
  const units = useDisplayUnits();
  const form = useForm<LimitsFormValues>({
    resolver: yupResolver(object({ limits: createLimitsSchema(units) })),
    defaultValues: { limits: formatLimitsValues(axle.limits ?? defaultLimits, units) },
  });
  const submitForm = form.handleSubmit(({ limits }) => onSubmit(parseLimitsValues(limits, units)));

  return (
    <FormProvider {...form}>
      <Text variant="detail" color="textSecondary">
        Vehicle default: {formatLimits(defaultLimits, units)}
      </Text>
      <LimitFields labelPrefix={`Axle ${axle.index}`} />
      <Button label="Use these limits" onPress={() => void submitForm()} />
      <Button label="Use default limits" variant="text" onPress={() => onSubmit(null)} />
    </FormProvider>
  );
}
