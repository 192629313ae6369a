import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import { Text } from "@/components/Text";
import { describePlantNames } from "@/domain/entryText";
import { getRecipeValues } from "@/domain/lab/mixer";
import { listCurrentFeeds } from "@/domain/lab/schedule";
import type { Plant } from "@/domain/plant";
import type { Project } from "@/domain/project";
import { joinParts } from "@/domain/text";
import { useStackNavigation } from "@/routes";
import { useToday } from "@/state/hooks";

import { useGetFeedPlansQuery } from "../queries";

interface Props {
  project: Project;
  plants: Plant[];
}

/** This week's recipe for `plants`. Renders nothing unless one of them follows a schedule. */
export function FeedCard(props: Props): ReactNode {
  const hasSchedule = [props.project, ...props.plants].some(
    ({ scheduleId }) => scheduleId !== null
  );
  return hasSchedule && <CurrentFeeds {...props} />;
}

function CurrentFeeds({ project, plants }: Props): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const { data: feedPlans } = useGetFeedPlansQuery();
  if (!feedPlans) return null;
  const feeds = listCurrentFeeds(project, plants, feedPlans.schedules, today);

  return (
    <Card highlighted overline="This week's feed">
      {feeds.length === 0 && <Text>The schedule has not started yet.</Text>}
      {feeds.map(({ step, plants: fedPlants }, index) => {
        const recipe = feedPlans.recipes.find(({ id }) => id === step.recipeId);
        if (!recipe) return null;
        const logTarget = {
          projectId: project.id,
          plantIds: fedPlants.map(({ id }) => id)
        };
        return (
          <ListRow
            key={index}
            title={recipe.name}
            subtitle={joinParts(
              step.label,
              describePlantNames(fedPlants.map(({ name }) => name))
            )}
            trailing={
              <Button
                variant="outlined"
                label="Mix"
                accessibilityLabel={`Mix ${recipe.name}`}
                onPress={() =>
                  navigation.navigate("Mixer", {
                    preset: getRecipeValues(recipe),
                    logTarget
                  })
                }
              />
            }
          />
        );
      })}
    </Card>
  );
}
