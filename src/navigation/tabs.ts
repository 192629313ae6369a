import type { IconName } from "@/components/Icon";
import type { TabName } from "@/domain/settings";
import type { RouteName } from "@/routes";

export const TABS: Record<TabName, { icon: IconName; rootRoute: RouteName }> = {
  Grows: { icon: "sprout", rootRoute: "ProjectList" },
  Lab: { icon: "flask-outline", rootRoute: "LabHome" },
  Genetics: { icon: "dna", rootRoute: "GeneticsHome" },
  Harvest: { icon: "archive-outline", rootRoute: "HarvestHome" },
  More: { icon: "dots-horizontal", rootRoute: "MoreHome" }
};
