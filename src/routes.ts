import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps
} from "@react-navigation/native-stack";

import type { Equipment } from "@/domain/equipment";
import type { Plant } from "@/domain/plant";
import type { Project } from "@/domain/project";
import type { TabName } from "@/domain/settings";

export type ProjectSection = "plants" | "timeline" | "setup";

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
  LabHome: undefined;
  GeneticsHome: undefined;
  HarvestHome: undefined;
  MoreHome: undefined;
  Settings: undefined;
};

export type RouteName = keyof StackParams;
export type TabParams = Record<TabName, NavigatorScreenParams<StackParams> | undefined>;
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<
  StackParams,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
