import type { PickedImage } from "@/device/images";
import { createEntryDraft } from "@/domain/logEntry";
import type { Plant } from "@/domain/plant";
import { createProblem } from "@/domain/problem";
import type { Services } from "@/services";
import { saveEntry, saveProblem } from "@/services/journal";

import type { DemoContext } from "./context";
import type { DemoGrows } from "./grows";

const WIDTH = 1200;
const HEIGHT = 900;

/** Draws foliage on a canvas; `variant` varies its colour and layout. */
function drawDemoImage(variant: number): PickedImage {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: WIDTH,
    height: HEIGHT
  });
  const context = canvas.getContext("2d") as CanvasRenderingContext2D;
  const hue = 85 + ((variant * 17) % 55);
  context.fillStyle = `hsl(${hue} 45% 10%)`;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  for (let leaf = 36; leaf >= 0; leaf--) {
    const angle = leaf * 2.4 + variant;
    for (let leaflet = -3; leaflet <= 3; leaflet++) {
      const length = (150 + leaf * 5) * (1 - Math.abs(leaflet) * 0.18);
      context.setTransform(
        1,
        0,
        0,
        1,
        WIDTH / 2 + Math.cos(angle) * leaf * 14,
        HEIGHT / 2 + Math.sin(angle) * leaf * 11
      );
      context.rotate(angle + leaflet * 0.5);
      context.fillStyle = `hsl(${hue} 50% ${54 - leaf + leaflet}%)`;
      context.fill(
        new Path2D(
          `M0 0Q${length / 2} ${length / 6} ${length} 0Q${length / 2} ${-length / 6} 0 0`
        )
      );
    }
  }
  return { uri: canvas.toDataURL("image/jpeg"), width: WIDTH, height: HEIGHT };
}

export async function addDemoPhotos(
  services: Services,
  { createId, getInstant }: DemoContext,
  { flowerTent, lemon1, lemon2, pine4, lastLemon }: DemoGrows
): Promise<void> {
  const photoEntries: [plant: Plant, dayOffset: number, note: string][] = [
    [lemon1, -2, "Bud sites stacking up."],
    [pine4, -4, "Getting frosty."],
    [lastLemon, -65, "Three weeks into flower."]
  ];
  for (const [index, [plant, dayOffset, note]] of photoEntries.entries()) {
    const photoIds = [await services.vault.stagePhoto(drawDemoImage(index + 1))];
    await saveEntry(services, {
      ...createEntryDraft(createId(), flowerTent.id),
      plantIds: [plant.id],
      at: getInstant(dayOffset, 21),
      note,
      photoIds
    });
  }

  await saveProblem(services, {
    ...createProblem(createId(), flowerTent.id, new Date(getInstant(-3, 18))),
    category: "deficiency",
    title: "Rust spots on the upper leaves",
    note: "Looks like calcium. Raised the Cal-Mag.",
    plantIds: [lemon2.id],
    photoIds: [await services.vault.stagePhoto(drawDemoImage(0))]
  });
  await saveProblem(services, {
    ...createProblem(createId(), flowerTent.id, new Date(getInstant(-27, 18))),
    title: "Fungus gnats",
    severity: 3,
    note: "Sticky traps, and a longer dry-back.",
    resolvedAt: getInstant(-15, 18)
  });
}
