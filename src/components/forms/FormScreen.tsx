import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";

import { IconButton } from "../controls/IconButton";
import { useFeedback, type Deletion } from "../feedback/useFeedback";
import { Footer } from "../layout/Footer";
import { Screen } from "../layout/Screen";
import { ScrollBody } from "../layout/ScrollBody";
import { DISCARD_CONFIRMATION, SaveButton, type SaveProps } from "./SaveButton";

interface Props<Input extends FieldValues, Output, Result> extends SaveProps<
  Input,
  Output,
  Result
> {
  overline?: string;
  title: string;
  toolbar?: ReactNode;
  /** Adds a delete button to the header. */
  deletion?: Deletion;
  children: ReactNode;
}

/** A screen that goes back after saving, unless `onSaved` navigates, and asks before discarding. */
export function FormScreen<Input extends FieldValues, Output, Result>({
  overline,
  title,
  toolbar,
  deletion,
  onSaved,
  children,
  ...saveProps
}: Props<Input, Output, Result>): ReactNode {
  const navigation = useNavigation();
  const { requestConfirmation, confirmDeletion } = useFeedback();
  const { isDirty } = useFormState({ control: saveProps.form.control });
  const isFinishedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isFinishedRef.current || (await requestConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  function leaveScreen(navigate: () => void = navigation.goBack): void {
    isFinishedRef.current = true;
    navigate();
  }

  return (
    <Screen
      overline={overline}
      title={title}
      toolbar={toolbar}
      actions={
        deletion && (
          <IconButton
            icon="trash-can-outline"
            label="Delete"
            onPress={() =>
              confirmDeletion({
                ...deletion,
                onDeleted: () => leaveScreen(deletion.onDeleted)
              })
            }
          />
        )
      }
    >
      <ScrollBody>{children}</ScrollBody>
      <Footer>
        <SaveButton
          {...saveProps}
          onSaved={(result, values) =>
            leaveScreen(onSaved && (() => onSaved(result, values)))
          }
        />
      </Footer>
    </Screen>
  );
}
