import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { capitalizeText } from "@/domain/text";

import { useFeedback, type Deletion } from "../feedback/useFeedback";
import { ActionMenu, type MenuAction } from "./ActionMenu";

interface Props {
  /** The kind of record: "plant". */
  noun: string;
  onEdit: () => void;
  actions?: (MenuAction | false)[];
  deletion: Deletion;
}

/** The menu of a detail screen: Edit, then `actions`, then Delete, which also leaves the screen. */
export function RecordMenu({ noun, onEdit, actions = [], deletion }: Props): ReactNode {
  const navigation = useNavigation();
  const { confirmDeletion } = useFeedback();
  return (
    <ActionMenu
      title={capitalizeText(deletion.name)}
      actions={[
        { icon: "pencil-outline", label: `Edit ${noun}`, onPress: onEdit },
        ...actions,
        {
          icon: "trash-can-outline",
          label: `Delete ${noun}`,
          destructive: true,
          onPress: () => confirmDeletion({ ...deletion, onDeleted: navigation.goBack })
        }
      ]}
    />
  );
}
