import type { Passkey } from "@dawnwatch/shared/models/account";
import { useState, type ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { HeaderButtons } from "@/components/ui/header/header-buttons";
import { ListRow } from "@/components/ui/list-row";
import { Group } from "@/components/ui/section";
import { ConfirmSheet } from "@/components/ui/sheet/confirm-sheet";
import { Text } from "@/components/ui/text";
import { InlineError } from "@/components/ui/text-field";
import { useAction } from "@/hooks/use-action";
import { joinMetadata, formatLocalDate } from "@/lib/format";
import { supportsPasskeys } from "@/lib/passkeys";
import { addPasskey, removePasskey } from "@/store/actions/sign-in";

export function PasskeyList({ passkeys }: { passkeys: Passkey[] }): ReactNode {
  const addAction = useAction();
  const removeAction = useAction();
  const [idToRemove, setIdToRemove] = useState<string | null>(null);
  const closeConfirmation = (): void => setIdToRemove(null);
  return (
    <>
      <Text color="muted">
        A passkey signs you in with your face, fingerprint or screen lock, with no code to wait for.
      </Text>
      <Group>
        {passkeys.map(({ id, name, createdAt, lastUsedAt }) => (
          <ListRow
            key={id}
            icon="passkey"
            title={name}
            detail={joinMetadata(
              `Added ${formatLocalDate(createdAt)}`,
              lastUsedAt ? `used ${formatLocalDate(lastUsedAt)}` : "not used yet",
            )}
            trailing={
              <HeaderButtons
                actions={[
                  { icon: "remove", label: `Remove ${name}`, onPress: () => setIdToRemove(id) },
                ]}
              />
            }
          />
        ))}
      </Group>
      {supportsPasskeys() ? (
        <Button
          label="Add a passkey"
          icon="add"
          busy={addAction.busy}
          onPress={() => addAction.run(addPasskey())}
        />
      ) : (
        <Banner icon="info" text="Passkeys cannot be added on this device." />
      )}
      <InlineError message={addAction.failure?.message} />
      <ConfirmSheet
        title="Remove this passkey?"
        text="It will no longer sign you in. Codes by email always work."
        confirmLabel="Remove passkey"
        open={idToRemove !== null}
        onClose={closeConfirmation}
        action={removeAction}
        onConfirm={() =>
          idToRemove && removeAction.run(removePasskey(idToRemove), closeConfirmation)
        }
      />
    </>
  );
}
