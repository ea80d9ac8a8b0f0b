import { Preferences, type Account } from "@dawnwatch/shared/models/account";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { ListRow } from "@/components/ui/list-row";
import { Group } from "@/components/ui/section";
import { DiscardGuard } from "@/components/ui/sheet/discard-guard";
import { InlineError } from "@/components/ui/text-field";
import { useAction } from "@/hooks/use-action";
import { formatLocalDate } from "@/lib/format";
import { savePreferences } from "@/store/actions/account";

const Contact = Preferences.pick({ displayName: true, organisation: true });

export function ContactForm({
  account: { email, createdAt, displayName, organisation },
}: {
  account: Account;
}): ReactNode {
  const saving = useAction();
  const [done, setDone] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(Contact),
    defaultValues: { displayName, organisation },
  });
  const { isDirty } = useFormState({ control });
  const submit = handleSubmit((contact) =>
    saving.run(savePreferences(contact), () => setDone(true)),
  );
  return (
    <>
      <Group>
        <ListRow title="Email" value={email} />
        <ListRow title="Member since" value={formatLocalDate(createdAt)} />
      </Group>
      <FormField
        control={control}
        name="displayName"
        label="Name"
        autoComplete="name"
        onSubmitEditing={submit}
      />
      <FormField
        control={control}
        name="organisation"
        label="Organisation"
        autoComplete="organization"
        onSubmitEditing={submit}
      />
      <InlineError message={saving.failure?.message} />
      <Button label="Save" busy={saving.busy} onPress={submit} />
      <DiscardGuard changed={isDirty} done={done} />
    </>
  );
}
