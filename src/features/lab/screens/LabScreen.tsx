import { useState, type ReactNode } from "react";

import { toOptions } from "@/components/controls/options";
import { PillBar } from "@/components/controls/PillBar";
import { QueryView } from "@/components/feedback/QueryView";
import { Screen } from "@/components/layout/Screen";
import { Stack } from "@/components/layout/Stack";
import { useToday } from "@/state/hooks";

import { HistorySection } from "../components/HistorySection";
import { Mixer } from "../components/Mixer";
import { RecipesSection } from "../components/RecipesSection";
import { SchedulesSection } from "../components/SchedulesSection";
import { ShelfSection } from "../components/ShelfSection";
import { WaterSection } from "../components/WaterSection";
import { useGetLabQuery } from "../queries";

const SECTIONS = {
  mixer: "Mixer",
  shelf: "Shelf",
  recipes: "Recipes",
  schedules: "Schedules",
  water: "Water",
  history: "History"
};

export function LabScreen(): ReactNode {
  const query = useGetLabQuery(useToday());
  const [section, setSection] = useState<keyof typeof SECTIONS>("mixer");

  return (
    <Screen
      isTabRoot
      overline="Feed and water"
      title="Lab"
      toolbar={
        <PillBar
          label="Sections"
          options={toOptions(SECTIONS)}
          value={section}
          onChange={setSection}
        />
      }
    >
      <QueryView query={query}>
        {(lab) => (
          <>
            {/* Stays mounted, so that an unapplied mix survives a visit to another section. */}
            <Stack fill style={{ display: section === "mixer" ? "flex" : "none" }}>
              {lab.nutrients.length > 0 ? (
                <Mixer lab={lab} />
              ) : (
                <ShelfSection lab={lab} />
              )}
            </Stack>
            {section === "shelf" && <ShelfSection lab={lab} />}
            {section === "recipes" && <RecipesSection lab={lab} />}
            {section === "schedules" && <SchedulesSection />}
            {section === "water" && <WaterSection lab={lab} />}
            {section === "history" && <HistorySection />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
