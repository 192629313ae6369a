import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { useRecordEditor } from "@/components/forms/useRecordEditor";
import { RecordList } from "@/components/layout/RecordList";
import { MenuCard } from "@/components/sheets/ActionMenu";
import { Text } from "@/components/Text";
import { getRecipeValues } from "@/domain/lab/mixer";
import { QUANTITIES_BY_FORM, type Nutrient } from "@/domain/lab/nutrient";
import type { Recipe } from "@/domain/lab/recipe";
import type { Units } from "@/domain/units";
import { useStackNavigation } from "@/routes";
import { useUnits } from "@/state/hooks";

import type { Lab } from "../queries";
import { RecipeSheet } from "./RecipeSheet";

function describeDoses({ items }: Recipe, nutrients: Nutrient[], units: Units): string {
  return items
    .flatMap(({ nutrientId, mlPerL }) => {
      const nutrient = nutrients.find(({ id }) => id === nutrientId);
      return nutrient
        ? `${nutrient.name} ${units.formatValue(QUANTITIES_BY_FORM[nutrient.form].dose, mlPerL)}`
        : [];
    })
    .join(", ");
}

export function RecipesSection({ lab }: { lab: Lab }): ReactNode {
  const navigation = useStackNavigation();
  const units = useUnits();
  const editor = useRecordEditor<Recipe>();

  return (
    <>
      <RecordList
        items={lab.recipes}
        renderItem={(recipe) => (
          <MenuCard
            title={recipe.name}
            trailing={
              recipe.targetEc !== null && (
                <Badge
                  tone="accent"
                  label={`Target ${units.formatValue("ec", recipe.targetEc)}`}
                />
              )
            }
            actions={[
              {
                icon: "flask-outline",
                label: "Mix this",
                onPress: () =>
                  navigation.navigate("Mixer", { preset: getRecipeValues(recipe) })
              },
              {
                icon: "pencil-outline",
                label: "Edit",
                onPress: () => editor.openRecord(recipe)
              },
              {
                icon: "content-copy",
                label: "Duplicate",
                onPress: () => editor.openNew({ ...recipe, name: `${recipe.name} copy` })
              }
            ]}
          >
            <Text>{describeDoses(recipe, lab.nutrients, units)}</Text>
          </MenuCard>
        )}
        empty={{
          icon: "book-open-outline",
          title: "No recipes yet",
          message: "Save the doses you use often and mix them in any volume."
        }}
        addAction={{ label: "Add a recipe", onPress: editor.openNew }}
      />
      {editor.sheetProps && <RecipeSheet {...editor.sheetProps} />}
    </>
  );
}
