import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Row } from "@/components/layout/Stack";
import { Text } from "@/components/Text";
import { toLocalDate } from "@/domain/calendar";
import type { Photo } from "@/domain/photo";
import { getPlantProgress } from "@/domain/plantProgress";
import { joinParts } from "@/domain/text";
import { useListPlantsQuery } from "@/features/plants/queries";
import { useStackNavigation } from "@/routes";

/** The day each plant was on when `photo` was taken, and a link to the photo's owner. */
export function PhotoCaption({
  photo: { at, plantIds, entryId, problemId }
}: {
  photo: Photo;
}): ReactNode {
  const navigation = useStackNavigation();
  const { currentData: plants = [] } = useListPlantsQuery({ ids: plantIds });
  const plantDays = plants.map((plant) =>
    joinParts(plant.name, getPlantProgress(plant, toLocalDate(at)).label)
  );

  return (
    <Row style={{ minHeight: 60 }}>
      <Text variant="label" numberOfLines={3} style={{ flex: 1 }}>
        {plantDays.join("\n")}
      </Text>
      {entryId !== null && (
        <Button
          variant="outlined"
          label="Open entry"
          onPress={() => navigation.navigate("Entry", { entryId })}
        />
      )}
      {problemId !== null && (
        <Button
          variant="outlined"
          label="Open problem"
          onPress={() => navigation.navigate("Problem", { problemId })}
        />
      )}
    </Row>
  );
}
