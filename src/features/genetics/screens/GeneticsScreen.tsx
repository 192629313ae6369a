import { useState, type ReactNode } from "react";

import { toOptions } from "@/components/controls/options";
import { PillBar } from "@/components/controls/PillBar";
import { Screen } from "@/components/layout/Screen";

import { PollinationsSection } from "../components/PollinationsSection";
import { StashSection } from "../components/StashSection";
import { StrainsSection } from "../components/StrainsSection";

const SECTIONS = { strains: "Strains", stash: "Stash", pollinations: "Pollinations" };

export function GeneticsScreen(): ReactNode {
  const [section, setSection] = useState<keyof typeof SECTIONS>("strains");
  return (
    <Screen
      isTabRoot
      overline="Strains and stash"
      title="Genetics"
      toolbar={
        <PillBar
          label="Sections"
          options={toOptions(SECTIONS)}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === "strains" && <StrainsSection />}
      {section === "stash" && <StashSection />}
      {section === "pollinations" && <PollinationsSection />}
    </Screen>
  );
}
