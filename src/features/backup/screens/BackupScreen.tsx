import { useState, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { LongTaskControls } from "@/components/feedback/LongTaskControls";
import { Notice } from "@/components/feedback/Notice";
import { useFeedback, type Confirmation } from "@/components/feedback/useFeedback";
import { useLongTask } from "@/components/feedback/useLongTask";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Text } from "@/components/Text";
import { newPasswordSchema } from "@/domain/validation/backup";
import type { RouteProps } from "@/routes";
import { createBackup, type Backup } from "@/services/backup/createBackup";
import { differsFromLastPassword } from "@/services/backup/passwordCheck";
import { useServices } from "@/state/hooks";

import { SaveBackupSheet } from "../components/SaveBackupSheet";

const PASSWORD_CHANGE_CONFIRMATION: Confirmation = {
  title: "This differs from your last backup password",
  message: "Each backup opens only with the password it was made with.",
  confirmLabel: "Use this password"
};

export function BackupScreen({ navigation }: RouteProps<"Backup">): ReactNode {
  const services = useServices();
  const task = useLongTask();
  const { requestConfirmation, showMessage } = useFeedback();
  const { control, handleSubmit } = useSchemaForm(newPasswordSchema, {
    password: "",
    repeatedPassword: ""
  });
  const [result, setResult] = useState<{ backup: Backup; password: string } | null>(null);

  function startBackup({ password }: { password: string }): Promise<void> {
    return task.run(
      "The backup couldn't be made. Check that your phone has free space.",
      async (tracker) => {
        const isPasswordNew = await differsFromLastPassword(services.device, password);
        if (isPasswordNew && !(await requestConfirmation(PASSWORD_CHANGE_CONFIRMATION)))
          return;
        setResult({ backup: await createBackup(services, password, tracker), password });
      }
    );
  }

  return (
    <Screen overline="Encrypted" title="Make a backup">
      <ScrollBody>
        <Text tone="muted">
          One file holds every record and photo. Nothing goes to a cloud, so a new phone
          starts empty unless you bring this file.
        </Text>
        <TextField
          control={control}
          name="password"
          label="Password"
          hint="At least 8 characters. Several words are safer."
          secureTextEntry
          autoCapitalize="none"
        />
        <TextField
          control={control}
          name="repeatedPassword"
          label="Password again"
          secureTextEntry
          autoCapitalize="none"
        />
        <Notice
          tone="caution"
          message="A forgotten password can't be recovered. Without it nobody can open the backup, not even you."
        />
      </ScrollBody>
      <Footer>
        <LongTaskControls task={task}>
          <Button label="Create backup" onPress={handleSubmit(startBackup)} />
        </LongTaskControls>
      </Footer>
      {result && (
        <SaveBackupSheet
          {...result}
          onSaved={() => {
            showMessage("Backup saved");
            navigation.goBack();
          }}
          onClose={() => setResult(null)}
        />
      )}
    </Screen>
  );
}
