import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps
} from "@react-navigation/native-stack";

import type { Equipment } from "@/domain/equipment";
import type { Jar } from "@/domain/harvest/jar";
import type { ProfileKind } from "@/domain/harvest/profile";
import type { MixerValues } from "@/domain/lab/mixer";
import type { LogTarget } from "@/domain/logEntry";
import type { Plant } from "@/domain/plant";
import type { Problem } from "@/domain/problem";
import type { Project } from "@/domain/project";
import type { TabName } from "@/domain/settings";
import type { PhotoFilter } from "@/storage/repositories/photos";

export type ProjectSection =
  "plants" | "timeline" | "charts" | "tasks" | "problems" | "setup" | "soil";

/**
 * Every tab's stack holds every route, so any record opens in the current tab.
 * Detail screens take an id. Forms take the record whose values they start from.
 */
export type StackParams = {
  ProjectList: undefined;
  ArchivedProjects: undefined;
  Project: { projectId: string; section?: ProjectSection };
  ProjectForm: { project?: Project };
  EquipmentForm: { projectId: string; item?: Equipment };
  Plant: { plantId: string };
  PlantForm: { projectId: string; plant?: Plant };
  Entry: { entryId: string };
  Problem: { problemId: string };
  ProblemForm: { projectId: string; plantId?: string; problem?: Problem };
  Vault: Pick<PhotoFilter, "projectId" | "plantId">;
  PhotoViewer: { filter: PhotoFilter; photoId: string };
  Today: undefined;
  Task: { taskId: string };
  SoilList: undefined;
  SoilBatch: { batchId: string };
  LabHome: undefined;
  Mixer: { preset: Partial<MixerValues>; logTarget?: LogTarget };
  GeneticsHome: undefined;
  Strain: { strainId: string };
  Pollination: { pollinationId: string };
  HarvestHome: undefined;
  HarvestForm: { projectId: string; plants: Plant[] };
  Jar: { jarId: string };
  JarProfile: { jar: Jar; kind: ProfileKind };
  Labels: { jarId?: string };
  Scan: undefined;
  MoreHome: undefined;
  Settings: undefined;
  Privacy: undefined;
  Search: undefined;
  Compare: { plant: Plant; otherId?: string };
  VpdCalculator: undefined;
  DailyLight: undefined;
  Studio: { projectId?: string; plantId?: string; entryId?: string; hasEnded?: boolean };
  Backup: undefined;
};

export type RouteName = keyof StackParams;
export type StackRoute = {
  [Name in RouteName]: { name: Name; params: StackParams[Name] };
}[RouteName];
export type TabParams = Record<TabName, NavigatorScreenParams<StackParams> | undefined>;
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<
  StackParams,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
