import { AlertDraft, type Alert } from "@dawnwatch/shared/models/alert";
import { SECTORS } from "@dawnwatch/shared/vocabulary";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { DiscardGuard } from "@/components/ui/sheet/discard-guard";
import { useAction } from "@/hooks/use-action";
import { saveAlert } from "@/store/actions/alerts";
import { AlertLimitBanner } from "./alert-limit-banner";
import { AlertPushFields } from "./alert-push-fields";
import { AlertValueField } from "./alert-value-field";
import { ALERT_TYPE_LABELS } from "./alert-text";

const isSector = (value: string): boolean => SECTORS.some((sector) => sector === value);

interface AlertFormProps {
  /** An existing alert, or the default values of a new one. */
  initial: Alert | AlertDraft;
  atLimit: boolean;
}

export function AlertForm({ initial, atLimit }: AlertFormProps): ReactNode {
  const saving = useAction();
  const [done, setDone] = useState(false);
  const { control, handleSubmit } = useForm<AlertDraft>({
    resolver: zodResolver(AlertDraft),
    defaultValues: initial,
  });
  const { field: type } = useController({ control, name: "type" });
  const { field: value } = useController({ control, name: "value" });
  const { errors, isDirty } = useFormState({ control });
  const id = "id" in initial ? initial.id : undefined;
  const submit = handleSubmit(
    (draft) => atLimit || saving.run(saveAlert(draft, id), () => setDone(true)),
  );

  function changeValue(text: string): void {
    value.onChange(text);
    saving.clearFailure();
  }

  function changeType(next: AlertDraft["type"]): void {
    // Keep typed text across type changes, but clear a sector id.
    if (type.value === "sector" && next !== "sector" && isSector(value.value)) changeValue("");
    type.onChange(next);
  }

  return (
    <>
      {atLimit && !done && <AlertLimitBanner />}
      <SegmentedControl
        label="Type"
        options={ALERT_TYPE_LABELS}
        value={type.value}
        onChange={changeType}
      />
      <AlertValueField
        type={type.value}
        value={value.value}
        error={errors.value?.message ?? saving.failure?.message}
        onChange={changeValue}
        onSubmit={submit}
      />
      <AlertPushFields control={control} />
      <Button
        label="Save"
        disabled={atLimit || (type.value === "sector" && !isSector(value.value))}
        busy={saving.busy}
        onPress={submit}
      />
      <DiscardGuard changed={isDirty && value.value !== ""} done={done} />
    </>
  );
}
