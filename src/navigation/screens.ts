import type { ComponentType } from "react";

import { BackupScreen } from "@/features/backup/screens/BackupScreen";
import { GeneticsScreen } from "@/features/genetics/screens/GeneticsScreen";
import { PollinationScreen } from "@/features/genetics/screens/PollinationScreen";
import { StrainScreen } from "@/features/genetics/screens/StrainScreen";
import { ArchivedProjectsScreen } from "@/features/grows/screens/ArchivedProjectsScreen";
import { EquipmentFormScreen } from "@/features/grows/screens/EquipmentFormScreen";
import { ProjectFormScreen } from "@/features/grows/screens/ProjectFormScreen";
import { ProjectListScreen } from "@/features/grows/screens/ProjectListScreen";
import { ProjectScreen } from "@/features/grows/screens/ProjectScreen";
import { HarvestFormScreen } from "@/features/harvest/screens/HarvestFormScreen";
import { HarvestScreen } from "@/features/harvest/screens/HarvestScreen";
import { JarProfileScreen } from "@/features/harvest/screens/JarProfileScreen";
import { JarScreen } from "@/features/harvest/screens/JarScreen";
import { LabelsScreen } from "@/features/harvest/screens/LabelsScreen";
import { ScanScreen } from "@/features/harvest/screens/ScanScreen";
import { CompareScreen } from "@/features/insights/screens/CompareScreen";
import { DailyLightScreen } from "@/features/insights/screens/DailyLightScreen";
import { SearchScreen } from "@/features/insights/screens/SearchScreen";
import { VpdCalculatorScreen } from "@/features/insights/screens/VpdCalculatorScreen";
import { EntryScreen } from "@/features/journal/screens/EntryScreen";
import { LabScreen } from "@/features/lab/screens/LabScreen";
import { MixerScreen } from "@/features/lab/screens/MixerScreen";
import { PlantFormScreen } from "@/features/plants/screens/PlantFormScreen";
import { PlantScreen } from "@/features/plants/screens/PlantScreen";
import { ProblemFormScreen } from "@/features/problems/screens/ProblemFormScreen";
import { ProblemScreen } from "@/features/problems/screens/ProblemScreen";
import { MoreScreen } from "@/features/settings/screens/MoreScreen";
import { PrivacyScreen } from "@/features/settings/screens/PrivacyScreen";
import { SettingsScreen } from "@/features/settings/screens/SettingsScreen";
import { SoilBatchScreen } from "@/features/soil/screens/SoilBatchScreen";
import { SoilListScreen } from "@/features/soil/screens/SoilListScreen";
import { StudioScreen } from "@/features/studio/screens/StudioScreen";
import { TaskScreen } from "@/features/tasks/screens/TaskScreen";
import { TodayScreen } from "@/features/today/screens/TodayScreen";
import { PhotoViewerScreen } from "@/features/vault/screens/PhotoViewerScreen";
import { VaultScreen } from "@/features/vault/screens/VaultScreen";
import type { RouteName, RouteProps } from "@/routes";

/** With inline requires, a screen's module is evaluated when its getter is first called. */
export const SCREEN_GETTERS: {
  [Name in RouteName]: () => ComponentType<RouteProps<Name>>;
} = {
  ProjectList: () => ProjectListScreen,
  ArchivedProjects: () => ArchivedProjectsScreen,
  Project: () => ProjectScreen,
  ProjectForm: () => ProjectFormScreen,
  EquipmentForm: () => EquipmentFormScreen,
  Plant: () => PlantScreen,
  PlantForm: () => PlantFormScreen,
  Entry: () => EntryScreen,
  Problem: () => ProblemScreen,
  ProblemForm: () => ProblemFormScreen,
  Vault: () => VaultScreen,
  PhotoViewer: () => PhotoViewerScreen,
  Today: () => TodayScreen,
  Task: () => TaskScreen,
  SoilList: () => SoilListScreen,
  SoilBatch: () => SoilBatchScreen,
  LabHome: () => LabScreen,
  Mixer: () => MixerScreen,
  GeneticsHome: () => GeneticsScreen,
  Strain: () => StrainScreen,
  Pollination: () => PollinationScreen,
  HarvestHome: () => HarvestScreen,
  HarvestForm: () => HarvestFormScreen,
  Jar: () => JarScreen,
  JarProfile: () => JarProfileScreen,
  Labels: () => LabelsScreen,
  Scan: () => ScanScreen,
  MoreHome: () => MoreScreen,
  Settings: () => SettingsScreen,
  Privacy: () => PrivacyScreen,
  Search: () => SearchScreen,
  Compare: () => CompareScreen,
  VpdCalculator: () => VpdCalculatorScreen,
  DailyLight: () => DailyLightScreen,
  Studio: () => StudioScreen,
  Backup: () => BackupScreen
};
