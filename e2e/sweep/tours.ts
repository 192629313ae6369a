/** A control to press, or field values to type. */
type Step = string | RegExp | Record<string, string>;

/** Each key is a route name and an optional state. Its steps continue from the previous key. */
export type Tour = Record<string, Step[]>;

const LONG_NAME =
  "Supercalifragilistic Lemon Drift × Night Pine backcross, third selection (keeper)";

/** These start from an empty database, and add records with long names as they go. */
export const EMPTY_TOURS: Record<string, Tour> = {
  grows: {
    ProjectList: [],
    Search: ["Search"],
    ProjectForm: ["Back", "New grow", "Outdoor", "Save"],
    Project: [{ Name: LONG_NAME, Latitude: "52" }, "Save"],
    "Project timeline": ["Timeline"],
    "Project charts": ["Charts"],
    "Project tasks": ["Tasks"],
    "Project problems": ["Problems"],
    ProblemForm: ["Report a problem"],
    Problem: [{ Title: LONG_NAME }, "Save", /^Supercal/],
    "Project soil": ["Back", "Soil"],
    "Project setup": ["Setup"],
    EquipmentForm: ["Add equipment"],
    PlantForm: ["Back", "Plants", "Add plants"],
    "Project plants": [{ Name: LONG_NAME }, "Save"],
    Plant: [/^Supercal/],
    "Plant log": ["Log", "Save"],
    Studio: ["Close", "More actions", "Make an update card"],
    "ProjectList card": ["Back", "Back", "Back"]
  },
  tabs: {
    LabHome: ["Lab"],
    "LabHome recipes": ["Recipes"],
    "LabHome schedules": ["Schedules"],
    "LabHome water": ["Water"],
    "LabHome history": ["History"],
    "LabHome product": ["Shelf", "Add a product"],
    "LabHome mixer": [
      { Name: LONG_NAME, Size: "500" },
      "Save",
      "Mixer",
      "Add product",
      /^Supercal/
    ],
    "GeneticsHome stash": ["Genetics", "Stash"],
    "GeneticsHome pollinations": ["Pollinations"],
    GeneticsHome: ["Strains"],
    Strain: ["Add a strain", { Name: LONG_NAME }, "Save", /^Supercal/],
    HarvestHome: ["Harvest"],
    Labels: ["Print labels"],
    Jar: [
      "Back",
      "New jar",
      { Label: LONG_NAME, "Dry weight": "28" },
      "Save",
      /^Supercal/
    ],
    JarProfile: ["Rate"],
    Vault: ["More", /^Photo vault/],
    Studio: ["Back", /^Export studio/],
    SoilList: ["Back", /^Soil batches/]
  },
  lock: {
    Today: ["More", /^Today/],
    "Settings lock": ["Back", /^Settings/, "App lock", "Pass"]
  }
};

/** These start from the demo diary. */
export const FULL_TOURS: Record<string, Tour> = {
  grow: {
    ProjectList: [],
    ArchivedProjects: ["Archive (1)"],
    Search: ["Back", "Search", { "Search your diary": "le" }],
    Project: ["Back", /^Flower tent/],
    "Project climate log": ["Log"],
    "Project water log": ["Water/Feed", "Kind, runoff and more"],
    "Project training log": ["Training", "Now"],
    "Project date picker": [/^Date:/],
    "Project time picker": ["Close", /^Time:/],
    Mixer: ["Close", "Close", "Mix Bloom"],
    "Mixer applied": ["Apply"],
    "Project timeline": ["Close", "Back", "Timeline"],
    Entry: [/^Climate/],
    "Project charts": ["Back", "Charts"],
    "Project menu": ["More actions"],
    "Project deletion": ["Delete grow"],
    ProjectForm: ["Cancel", "More actions", "Edit grow"]
  },
  care: {
    "Project tasks": [/^Flower tent/, "Tasks"],
    Task: [/^Water Flower tent/],
    "Task form": ["More actions", "Edit task"],
    "Project problems": ["Close", "Back", "Problems"],
    Problem: [/^Rust spots/],
    ProblemForm: ["More actions", "Edit problem"],
    "Project setup": ["Back", "Back", "Setup"],
    EquipmentForm: [/^Inline fan/],
    SoilBatch: ["Back", "Soil", /^Spring mix/],
    Plant: ["Back", "Plants", /^Lemon 1/],
    "Plant stage change": ["Change stage"],
    HarvestForm: ["Close", "Harvest this plant"],
    PlantForm: ["Back", "More actions", "Edit plant"],
    Compare: ["Back", "More actions", "Compare with another plant"]
  },
  lab: {
    LabHome: ["Lab", "Top up a reservoir"],
    "LabHome shelf": ["Shelf"],
    "LabHome recipes": ["Recipes"],
    "LabHome recipe form": [/^Ripen/, "Edit"],
    "LabHome schedules": ["Close", "Schedules"],
    "LabHome schedule form": [/^Coco/, "Edit"],
    "LabHome water": ["Close", "Water"],
    "LabHome history": ["History"],
    GeneticsHome: ["Genetics"],
    Strain: [/^Lemon Drift/],
    "GeneticsHome stash": ["Back", "Stash"],
    "GeneticsHome pollinations": ["Pollinations"],
    Pollination: [/^Lemon 1/]
  },
  harvest: {
    HarvestHome: ["Harvest"],
    Scan: ["Scan a label"],
    Labels: ["Back", "Print labels"],
    Jar: ["Back", /^Lemon Drift, jar 2/],
    JarProfile: ["Rate"],
    MoreHome: ["More"],
    Today: [/^Today/],
    Vault: ["Back", /^Photo vault/],
    PhotoViewer: [/^Photo from/],
    Studio: ["Back", "Back", /^Export studio/],
    SoilList: ["Back", /^Soil batches/],
    Backup: ["Back", /^Back up/],
    Settings: ["Back", /^Settings/],
    Privacy: ["Back", /^Privacy/],
    VpdCalculator: ["Back", /^VPD/],
    DailyLight: ["Back", /^Daily light/]
  }
};
