import type { Device } from "@/device";
import { scheduleNextBurp, type BurpEvent, type JarDraft } from "@/domain/harvest/jar";
import type { Repositories } from "@/storage/repositories";

/** The only writer of `nextBurpAt`, which follows from the jar's interval and its last burp. */
export async function saveJar(
  { jars, burps, settings }: Repositories,
  jar: JarDraft
): Promise<void> {
  const lastBurpAt = await burps.findLatestTime(jar.id);
  await jars.save(scheduleNextBurp(jar, lastBurpAt, (await settings.get()).defaultBurpH));
}

export async function burpJars(
  repositories: Repositories,
  jarIds: string[],
  { clock, random }: Device
): Promise<BurpEvent[]> {
  const at = clock.getNow().toISOString();
  const events = jarIds.map((jarId) => ({
    id: random.createId(),
    jarId,
    at,
    humidityPct: null
  }));
  for (const event of events) {
    const jar = await repositories.jars.get(event.jarId);
    await repositories.burps.save(event);
    await saveJar(repositories, jar);
  }
  return events;
}

export async function deleteBurps(
  repositories: Repositories,
  events: BurpEvent[]
): Promise<void> {
  for (const { id, jarId } of events) {
    await repositories.burps.delete(id);
    await saveJar(repositories, await repositories.jars.get(jarId));
  }
}
