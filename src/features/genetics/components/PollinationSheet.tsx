import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { Notice } from "@/components/feedback/Notice";
import { useFeedback } from "@/components/feedback/useFeedback";
import { DateField } from "@/components/forms/DateField";
import { FormSheet } from "@/components/forms/FormSheet";
import { PickerField } from "@/components/forms/PickerField";
import type { RecordSheetProps } from "@/components/forms/useRecordEditor";
import { USER_EDIT, useSchemaForm } from "@/components/forms/useSchemaForm";
import { useDisclosure } from "@/components/useDisclosure";
import { formatAge, formatDate } from "@/domain/dateText";
import {
  findHarvestConflict,
  getMaturity,
  type Pollination
} from "@/domain/genetics/pollination";
import { formatLotQuantity, hasPollenForUse } from "@/domain/genetics/stash";
import { ACTIVE_STAGES } from "@/domain/plant";
import { joinParts } from "@/domain/text";
import { newPollinationSchema, pollinationSchema } from "@/domain/validation/genetics";
import { useListPlantsQuery } from "@/features/plants/queries";
import { useNewId, useToday } from "@/state/hooks";

import { useListLotsQuery, useSavePollinationMutation } from "../queries";
import { LotSheet } from "./LotSheet";

export function PollinationSheet({
  record,
  template,
  onClose
}: RecordSheetProps<Pollination>): ReactNode {
  const id = useNewId();
  const today = useToday();
  const lotSheet = useDisclosure();
  const { requestConfirmation, showMessage } = useFeedback();
  const { data: plants = [] } = useListPlantsQuery({ stages: ACTIVE_STAGES });
  const { data: lots = [] } = useListLotsQuery();
  const [savePollination] = useSavePollinationMutation();
  const form = useSchemaForm(
    record ? pollinationSchema : newPollinationSchema,
    record ?? { id, motherPlantId: null, pollenLotId: null, date: today, ...template }
  );
  const { control } = form;
  const [motherPlantId, date] = useWatch({ control, name: ["motherPlantId", "date"] });
  const harvestConflict = findHarvestConflict(
    date,
    plants.find((plant) => plant.id === motherPlantId),
    today
  );
  const maturityText = `Seeds ripen on ${formatDate(getMaturity(date, today).endDate, today)}`;

  async function confirmEmptyLot({
    pollenLotId
  }: {
    pollenLotId: string;
  }): Promise<boolean> {
    const lot = lots.find((candidate) => candidate.id === pollenLotId);
    if (record || !lot || hasPollenForUse(lot)) return true;
    return requestConfirmation({
      title: "This pollen lot is empty",
      message: "A pollination takes 0.01 g, and less than that is on record.",
      confirmLabel: "Save anyway"
    });
  }

  return (
    <FormSheet
      title={record ? "Edit pollination" : "New pollination"}
      form={form}
      confirmSave={confirmEmptyLot}
      onSave={savePollination}
      onSaved={() => showMessage(maturityText)}
      onClose={onClose}
    >
      <PickerField
        control={control}
        name="motherPlantId"
        label="Mother plant"
        placeholder={record?.motherName}
        emptyMessage="You have no growing plants. Add one to a grow first."
        options={plants
          .filter(({ sex }) => sex !== "male")
          .map((plant) => ({
            value: plant.id,
            label: plant.name,
            detail: plant.projectName
          }))}
      />
      <PickerField
        control={control}
        name="pollenLotId"
        label="Pollen"
        emptyMessage="Your stash has no pollen."
        create={{ noun: "pollen lot", onCreate: lotSheet.open }}
        options={lots
          .filter(({ kind }) => kind === "pollen")
          .map((lot) => ({
            value: lot.id,
            label: lot.strainName,
            detail: joinParts(formatLotQuantity(lot), formatAge(lot.acquired, today))
          }))}
      />
      <DateField control={control} name="date" label="Pollinated" hint={maturityText} />
      {harvestConflict !== null && <Notice tone="caution" message={harvestConflict} />}
      {lotSheet.isOpen && (
        <LotSheet
          template={{ kind: "pollen" }}
          onSaved={(lot) => form.setValue("pollenLotId", lot.id, USER_EDIT)}
          onClose={lotSheet.close}
        />
      )}
    </FormSheet>
  );
}
